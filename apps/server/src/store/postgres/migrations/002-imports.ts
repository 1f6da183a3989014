/** `recordId` has no foreign key, because it identifies a row in one of several tables. */
export const importsMigration = `
create table import_layouts (
  id text primary key,
  columns jsonb not null
);

create table import_aliases (
  kind text not null,
  "nameKey" text not null,
  "recordId" text not null,
  primary key (kind, "nameKey")
);

create table import_histories (
  "recordId" uuid primary key,
  "fieldValues" json not null
);
`;
