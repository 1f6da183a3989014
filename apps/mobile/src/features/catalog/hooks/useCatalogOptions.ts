import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import type { Translate } from '@centrespot/domain/messages/translator';
import { countBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/shared/components/form/OptionSheet';
import { useCatalog } from './useCatalog';

interface CatalogOptionFilter {
  /** Records that are listed even when archived, because they are already chosen. */
  selectedIds?: readonly (string | null | undefined)[];
  /** Lists every archived record, as a filter over past matches needs. */
  includesArchived?: boolean;
}

function toOption(
  record: CatalogRecordByKind[CatalogKind],
  isNameUnique: boolean,
  t: Translate,
): Option {
  const { id: value, name } = record;
  if ('city' in record) return { value, label: name, description: record.city };
  if ('shortName' in record) {
    const description = name.includes(record.shortName) ? undefined : record.shortName;
    return { value, label: name, description };
  }
  const { season } = record;
  return isNameUnique
    ? { value, label: name, description: t('catalog.competitions.season', { season }) }
    : { value, label: t('catalog.competitions.nameAndSeason', { name, season }) };
}

/** Returns the options of a `SelectField` or a `FilterChip`. They are empty while loading. */
export function useCatalogOptions(
  kind: CatalogKind,
  { selectedIds, includesArchived = false }: CatalogOptionFilter = {},
): Option[] {
  const { t } = useTranslation();
  const items = useCatalog(kind).data?.items;
  return useMemo(() => {
    const records = (items ?? []).filter(
      ({ id, archived }) => includesArchived || !archived || selectedIds?.includes(id),
    );
    const countByName = countBy(records, ({ name }) => name);
    return records.map((record) => toOption(record, countByName[record.name] === 1, t));
  }, [items, includesArchived, selectedIds, t]);
}
