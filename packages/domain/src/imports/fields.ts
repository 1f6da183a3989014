export const IMPORT_KINDS = ['fixtures', 'referees', 'stadiums', 'teams'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_FIELDS = {
  fixtures: [
    'date',
    'time',
    'homeTeam',
    'awayTeam',
    'teams',
    'stadium',
    'competition',
    'round',
    'fixtureNo',
    'season',
    'status',
    'timeZone',
    'city',
    'address',
    'lat',
    'lng',
  ],
  referees: [
    'fullName',
    'firstName',
    'middleName',
    'lastName',
    'secondLastName',
    'email',
    'phone',
    'licenceNo',
    'category',
    'duties',
  ],
  stadiums: ['name', 'city', 'address', 'lat', 'lng', 'location'],
  teams: ['name', 'shortName', 'stadium'],
} as const satisfies Record<ImportKind, readonly string[]>;

export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** The columns of a template, which the app also lists when a file lacks them. */
export const MAIN_FIELDS: Record<ImportKind, ImportField[]> = {
  fixtures: [
    'date',
    'time',
    'homeTeam',
    'awayTeam',
    'stadium',
    'competition',
    'round',
    'fixtureNo',
  ],
  referees: ['fullName', 'email', 'phone', 'licenceNo', 'category', 'duties'],
  stadiums: ['name', 'city', 'address', 'lat', 'lng'],
  teams: ['name', 'shortName', 'stadium'],
};

/** The header of the column that holds each field. Null states that no column holds it. */
export type ColumnMapping = Partial<Record<ImportField, string | null>>;

export function isImportKind(value: unknown): value is ImportKind {
  return IMPORT_KINDS.some((kind) => kind === value);
}

/** Lists the fields without which no row of `kind` can be identified. */
export function listMissingFields(kind: ImportKind, columns: ColumnMapping): ImportField[] {
  const isSatisfiedByField: Record<ImportKind, Partial<Record<ImportField, unknown>>> = {
    fixtures: {
      date: columns.date,
      homeTeam: columns.homeTeam ?? columns.teams,
      awayTeam: columns.awayTeam ?? columns.teams,
    },
    referees: {
      fullName: columns.fullName ?? columns.lastName ?? columns.licenceNo,
      email: columns.email ?? columns.licenceNo,
    },
    stadiums: { name: columns.name },
    teams: { name: columns.name },
  };
  const requirements = isSatisfiedByField[kind];
  return IMPORT_FIELDS[kind].filter((field) => field in requirements && !requirements[field]);
}
