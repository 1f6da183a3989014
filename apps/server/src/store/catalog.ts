import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';

export interface CatalogRepository<CatalogRecord> {
  /** In no particular order. */
  list(filter: { ids?: readonly string[] }): Promise<CatalogRecord[]>;
  /** Also makes any transaction that adds a reference to these records wait. */
  lock(ids: readonly string[]): Promise<CatalogRecord[]>;
  save(records: readonly CatalogRecord[]): Promise<void>;
  delete(id: string): Promise<void>;
}

export type CatalogRepositories = {
  [Kind in CatalogKind]: CatalogRepository<CatalogRecordByKind[Kind]>;
};
