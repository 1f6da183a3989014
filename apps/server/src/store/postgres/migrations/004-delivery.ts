export const deliveryMigration = `
drop index "notifications_mailStatus_mailDueAt_idx";
create index notifications_queued on notifications (kind, "mailDueAt")
  where "mailStatus" = 'queued';
create index notifications_failed on notifications ("userId", sequence)
  where "mailStatus" = 'failed';

create index assignments_unsettled on assignments ("kickoffAt")
  where status <> 'accepted' or "releaseRequest" is not null or "seenMatchSnapshot" is not null;

alter table users add column "minSyncCursor" integer not null default 0;
create table restore_marker (fingerprint text primary key);
`;
