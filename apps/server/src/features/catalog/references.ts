import type { CatalogKind } from '@centrespot/domain/catalog/types';
import { createFieldError } from '@centrespot/domain/common/errors';
import type { Repositories } from '../../store/store';

/** Throws `invalid` for `field` unless the record with `id` exists and is not archived. */
export async function assertSelectable(
  store: Repositories,
  kind: CatalogKind,
  id: string,
  field: string,
): Promise<void> {
  const [record] = await store.catalog[kind].list({ ids: [id] });
  if (!record) throw createFieldError(field, 'unknownRecord');
  if (record.archived) throw createFieldError(field, 'archivedRecord');
}
