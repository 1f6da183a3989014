export const appointmentsMigration = `
create table users (
  id uuid primary key,
  "authId" text not null,
  role text not null check (role in ('referee', 'assigner', 'admin')),
  "fullName" text not null,
  email text not null unique,
  phone text,
  "licenceNo" text,
  "licenceKey" text unique,
  category text check (category in ('fifa', 'first', 'second', 'regional')),
  active boolean not null,
  "reminderLeadHours" jsonb not null,
  "pushToken" text,
  "createdAt" timestamptz not null,
  language text,
  "receivesReminderMail" boolean not null,
  "sharesPhone" boolean not null,
  duties jsonb not null,
  "homeLat" double precision,
  "homeLng" double precision,
  "excludedTeamIds" jsonb not null,
  "invitedAt" timestamptz,
  "anonymisedAt" timestamptz,
  "syncVersion" integer not null,
  "reminderSyncVersion" integer not null,
  "calendarFeedTokenHash" text unique,
  "searchText" text collate "C" not null
) with (fillfactor = 70);
create index on users ("searchText", id);

create table sessions (
  id uuid primary key,
  "userId" uuid not null references users,
  "tokenHash" text not null unique,
  "deviceName" text,
  "createdAt" timestamptz not null,
  "lastUsedAt" timestamptz not null
);
create index on sessions ("userId");

create table one_time_codes (
  email text primary key,
  "userId" uuid not null references users,
  purpose text not null,
  "codeHash" text,
  "expiresAt" timestamptz not null,
  "attemptCount" integer not null,
  "requestTimes" jsonb not null,
  "failureTimes" jsonb not null,
  "mailDueAt" timestamptz,
  "mailAttemptCount" integer not null
);

create table idempotency_keys (
  "keyHash" text primary key,
  "requestHash" text not null,
  response json not null,
  "createdAt" timestamptz not null
);

create table stadiums (
  id uuid primary key,
  name text not null,
  archived boolean not null,
  city text not null,
  address text not null,
  lat double precision,
  lng double precision,
  check ((lat is null) = (lng is null))
);

create table teams (
  id uuid primary key,
  name text not null,
  archived boolean not null,
  "shortName" text not null,
  "homeStadiumId" uuid references stadiums
);

create table competitions (
  id uuid primary key,
  name text not null,
  archived boolean not null,
  season integer not null,
  roles jsonb not null,
  "minimumCategories" jsonb not null
);

create table matches (
  id uuid primary key,
  "competitionId" uuid not null references competitions,
  "homeTeamId" uuid not null references teams,
  "awayTeamId" uuid not null references teams,
  "stadiumId" uuid not null references stadiums,
  "kickoffAt" timestamptz not null,
  status text not null check (status in ('scheduled', 'completed', 'cancelled', 'postponed')),
  "cancelReason" text,
  "postponeReason" text,
  round text,
  "fixtureNo" text,
  notes text,
  "updatedAt" timestamptz not null,
  version integer not null,
  check ("homeTeamId" <> "awayTeamId")
);
create index on matches ("kickoffAt", id);
create index on matches (status, "kickoffAt", id);
create index on matches ("competitionId", "kickoffAt", id);
create index on matches ("homeTeamId");
create index on matches ("awayTeamId");
create index on matches ("stadiumId");

create table assignments (
  id uuid primary key,
  "matchId" uuid not null references matches,
  "refereeId" uuid not null references users,
  role text not null check (role in ('main', 'assistant1', 'assistant2', 'fourth')),
  status text not null
    check (status in ('pending', 'accepted', 'declined', 'withdrawn', 'expired')),
  "respondBy" timestamptz not null,
  "respondedAt" timestamptz,
  "declineReason" text,
  "seenMatchVersion" integer not null,
  "seenMatchSnapshot" jsonb,
  "createdBy" uuid not null references users,
  "createdAt" timestamptz not null,
  "openedAt" timestamptz,
  "withdrawalCause" text,
  "releaseRequest" jsonb,
  "creationIndex" integer not null,
  "kickoffAt" timestamptz not null,
  "hasManualDeadline" boolean not null,
  "nudgeAt" timestamptz,
  "syncVersion" integer not null
);
create unique index assignments_one_referee_per_role on assignments ("matchId", role)
  where status in ('pending', 'accepted');
create unique index assignments_one_role_per_referee on assignments ("matchId", "refereeId")
  where status in ('pending', 'accepted');
create index on assignments ("matchId");
create index on assignments ("refereeId", "syncVersion");
create index on assignments ("refereeId", "kickoffAt");
create index on assignments ("kickoffAt");
create index on assignments ("refereeId", "respondBy") where status = 'pending';
create index assignments_due on assignments (least("nudgeAt", "respondBy"))
  where status = 'pending';

create table reminders (
  "assignmentId" uuid not null references assignments,
  "leadHours" integer not null,
  "refereeId" uuid not null references users,
  "sendAt" timestamptz not null,
  sent boolean not null,
  primary key ("assignmentId", "leadHours")
);
create index on reminders ("refereeId");
create index on reminders ("sendAt") where not sent;

create table alerts (
  id uuid primary key,
  title text not null,
  body text not null,
  "audienceCategory" text,
  "sentBy" uuid not null references users,
  "sentAt" timestamptz not null
);
create index on alerts ("sentAt", id);

create table alert_recipients (
  "alertId" uuid not null references alerts,
  "userId" uuid not null references users,
  "readAt" timestamptz,
  "syncVersion" integer not null,
  primary key ("alertId", "userId")
);
create index on alert_recipients ("userId", "syncVersion");

create table notifications (
  id uuid primary key,
  kind text not null,
  "userId" uuid not null references users,
  "assignmentId" uuid references assignments,
  "alertId" uuid references alerts,
  "leadHours" integer,
  sequence integer not null,
  "createdAt" timestamptz not null,
  "retainUntil" timestamptz not null,
  "deliveredAt" timestamptz,
  "mailStatus" text not null check ("mailStatus" in ('queued', 'sent', 'failed', 'skipped')),
  "mailDueAt" timestamptz not null,
  "mailAttemptCount" integer not null,
  "mailedAt" timestamptz,
  "mailError" text
);
create index on notifications ("userId", sequence);
create index on notifications ("assignmentId") where "assignmentId" is not null;
create index on notifications ("mailStatus", "mailDueAt");

create table audit_entries (
  id uuid primary key,
  sequence bigint generated always as identity,
  action text not null,
  "occurredAt" timestamptz not null,
  "actorId" uuid references users,
  "matchId" uuid references matches,
  "userId" uuid references users,
  details jsonb not null
);
create index on audit_entries ("matchId", sequence) where "matchId" is not null;
create index on audit_entries ("userId", sequence) where "userId" is not null;

create function reject_audit_modification() returns trigger language plpgsql as $$
begin
  raise exception 'audit_entries is append-only';
end $$;
create trigger append_only before update or delete on audit_entries
  execute function reject_audit_modification();
`;
