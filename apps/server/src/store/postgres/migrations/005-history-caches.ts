export const historyCachesMigration = `
create table history_caches (
  "refereeId" uuid primary key references users,
  "serverVersion" text not null,
  "syncVersion" integer not null,
  "kickoffBefore" timestamptz not null,
  "assignmentIds" uuid[] not null,
  "compressedItems" bytea not null,
  "createdAt" timestamptz not null
);
`;
