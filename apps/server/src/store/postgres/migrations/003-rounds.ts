export const roundsMigration = `
create table availability_blocks (
  id uuid primary key,
  "refereeId" uuid not null references users,
  "startDate" text collate "C" not null,
  "endDate" text collate "C" check ("endDate" >= "startDate"),
  weekdays jsonb,
  "startTime" text,
  "endTime" text,
  "timeZone" text not null,
  note text,
  "createdBy" uuid not null references users,
  "createdAt" timestamptz not null,
  check (("startTime" is null) = ("endTime" is null))
);
create index on availability_blocks ("refereeId");

create table drafts (
  "matchId" uuid not null references matches on delete cascade,
  role text not null check (role in ('main', 'assistant1', 'assistant2', 'fourth')),
  "refereeId" uuid not null references users,
  "proposalId" uuid,
  reason jsonb,
  "createdBy" uuid not null references users,
  "createdAt" timestamptz not null,
  primary key ("matchId", role)
);

create table proposals (
  id uuid primary key,
  sequence bigint generated always as identity,
  status text not null check (status in ('running', 'done', 'failed')),
  progress double precision not null,
  failure text,
  "matchIds" uuid[] not null,
  "allowSameDay" boolean not null,
  slots json not null,
  "leaseExpiresAt" timestamptz not null,
  "undoneAt" timestamptz,
  "createdBy" uuid not null references users,
  "createdAt" timestamptz not null
);
create index on proposals (sequence);
`;
