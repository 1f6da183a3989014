export type RoundRepositories = Record<never, never>;
