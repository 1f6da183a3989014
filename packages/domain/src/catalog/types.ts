import type { CrewRole } from '../assignments/types';
import type { Category } from '../users/types';

export interface CatalogRecord {
  id: string;
  name: string;
  /** An archived record stays on its matches and cannot be chosen for new ones. */
  archived: boolean;
}

export interface Stadium extends CatalogRecord {
  /** `city` and `address` are empty, and the coordinates null, when an import lacked them. */
  city: string;
  address: string;
  lat: number | null;
  lng: number | null;
}

export interface Team extends CatalogRecord {
  shortName: string;
  homeStadiumId: string | null;
}

export interface Competition extends CatalogRecord {
  season: number;
  /** The roles that each match of the competition needs. */
  roles: CrewRole[];
  /** The lowest eligible category per role. An absent or null entry admits every referee. */
  minimumCategories: Partial<Record<CrewRole, Category | null>>;
}

export interface CatalogRecordByKind {
  stadiums: Stadium;
  teams: Team;
  competitions: Competition;
}

export type CatalogKind = keyof CatalogRecordByKind;
