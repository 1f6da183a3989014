import type { CrewRole } from '@centrespot/domain/assignments/types';
import type {
  CatalogKind,
  CatalogRecord,
  CatalogRecordByKind,
} from '@centrespot/domain/catalog/types';
import { indexById } from '@centrespot/domain/common/lookup';
import type { Translate } from '@centrespot/domain/messages/translator';
import type { Category } from '@centrespot/domain/users/types';
import { compact } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from './useCatalog';

/** A record of any kind, as the list displays and searches it. */
export interface CatalogEntry extends CatalogRecord {
  description: string;
  isUnlocated?: boolean;
  requirements?: { role: CrewRole; minimumCategory: Category | null }[];
}

function toEntry(
  record: CatalogRecordByKind[CatalogKind],
  stadiumById: Map<string, CatalogRecord>,
  t: Translate,
): CatalogEntry {
  if ('city' in record) {
    const address = compact([record.city, record.address]).join(' · ');
    const description = address || t('catalog.stadiums.noAddress');
    return { ...record, description, isUnlocated: record.lat === null };
  }
  if ('shortName' in record) {
    const stadiumName = record.homeStadiumId && stadiumById.get(record.homeStadiumId)?.name;
    return { ...record, description: compact([record.shortName, stadiumName]).join(' · ') };
  }
  return {
    ...record,
    description: t('catalog.competitions.season', { season: record.season }),
    requirements: record.roles.map((role) => ({
      role,
      minimumCategory: record.minimumCategories[role] ?? null,
    })),
  };
}

export function useCatalogEntries(kind: CatalogKind): CatalogEntry[] {
  const { t } = useTranslation();
  const records = useCatalog(kind).data?.items;
  const stadiums = useCatalog('stadiums').data?.items;
  return useMemo(() => {
    const stadiumById = indexById(stadiums ?? []);
    return (records ?? []).map((record) => toEntry(record, stadiumById, t));
  }, [records, stadiums, t]);
}
