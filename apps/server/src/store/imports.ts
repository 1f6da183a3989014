export type ImportRepositories = Record<never, never>;
