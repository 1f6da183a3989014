export const roundsMigration = `select 1`;
