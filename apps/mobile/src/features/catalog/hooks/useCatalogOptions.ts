import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import { countBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/shared/components/form/OptionSheet';
import { useCatalog } from './useCatalog';

interface CatalogOptionFilter {
  /** Records that are listed even when archived, because they are already chosen. */
  selectedIds?: readonly (string | null | undefined)[];
  /** Lists every archived record, as a filter over past matches needs. */
  includesArchived?: boolean;
}

/** Returns the options of a `SelectField` or a `FilterChip`. They are empty while loading. */
export function useCatalogOptions(
  kind: CatalogKind,
  { selectedIds = [], includesArchived = false }: CatalogOptionFilter = {},
): Option[] {
  const { t } = useTranslation();
  const records = (useCatalog(kind).data?.items ?? []).filter(
    ({ id, archived }) => includesArchived || !archived || selectedIds.includes(id),
  );
  const countByName = countBy(records, ({ name }) => name);

  function toOption(record: CatalogRecordByKind[CatalogKind]): Option {
    const { id: value, name } = record;
    if ('city' in record) return { value, label: name, description: record.city };
    if ('shortName' in record) {
      const description = name.includes(record.shortName) ? undefined : record.shortName;
      return { value, label: name, description };
    }
    const { season } = record;
    return countByName[name] === 1
      ? { value, label: name, description: t('catalog.competitions.season', { season }) }
      : { value, label: t('catalog.competitions.nameAndSeason', { name, season }) };
  }
  return records.map(toOption);
}
