import { buildTeam } from '../../catalog/records';
import type { Stadium, Team } from '../../catalog/types';
import type { Location } from './location';

export type CatalogWrite<Target> = { record: Target } | { id: string; patch: Partial<Target> };

/** The limits of the forms' schemas, which cost too much to run for each of 50,000 rows. */
export const MAX_LENGTHS = {
  name: 120,
  shortName: 40,
  homeTeam: 120,
  awayTeam: 120,
  stadium: 120,
  competition: 120,
  city: 120,
  address: 200,
  round: 60,
  fixtureNo: 60,
};

/** Unlike the form, an import may leave the city, the address and the location empty. */
export function buildImportedStadium(
  id: string,
  fields: { name: string; city?: string; address?: string; location?: Location },
): Stadium {
  const { name, city = '', address = '', location = { lat: null, lng: null } } = fields;
  return { id, name, city, address, ...location, archived: false };
}

export function buildImportedTeam(
  id: string,
  fields: { name: string; shortName?: string; homeStadiumId?: string },
): Team {
  const truncatedName = Array.from(fields.name).slice(0, MAX_LENGTHS.shortName).join('').trim();
  return buildTeam(id, { ...fields, shortName: fields.shortName ?? truncatedName });
}
