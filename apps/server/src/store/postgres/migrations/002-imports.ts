export const importsMigration = `select 1`;
