import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/shared/api/useApiQuery';

interface CatalogList<Kind extends CatalogKind> {
  items: CatalogRecordByKind[Kind][];
}

const LIST_ENDPOINTS: {
  [Kind in CatalogKind]: Endpoint<`/${CatalogKind}`, undefined, undefined, CatalogList<Kind>>;
} = {
  stadiums: catalogEndpoints.stadiums.list,
  teams: catalogEndpoints.teams.list,
  competitions: catalogEndpoints.competitions.list,
};

/** Reads all records of one kind by name, archived ones included. */
export function useCatalog<Kind extends CatalogKind>(
  kind: Kind,
): UseQueryResult<CatalogList<Kind>> {
  return useApiQuery(LIST_ENDPOINTS[kind], {}, { topics: ['catalog'] });
}
