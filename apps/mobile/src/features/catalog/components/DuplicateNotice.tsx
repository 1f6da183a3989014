import type { CatalogRecord } from '@centrespot/domain/catalog/types';
import { normalizeSearchText } from '@centrespot/domain/common/text';
import type { MutationStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';

interface DuplicateNoticeProps {
  /** The name as typed so far. */
  name: string;
  records: readonly CatalogRecord[] | undefined;
  editedId: string | undefined;
  saveStatus: MutationStatus;
}

/** Reports a duplicate name without blocking the save: two towns can have a "Victoria Park". */
export function DuplicateNotice({
  name,
  records,
  editedId,
  saveStatus,
}: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation();
  // The list gains the new record just before the form closes.
  if (saveStatus === 'pending' || saveStatus === 'success') return null;
  const nameKey = normalizeSearchText(name);
  const namesake = records?.find(
    (record) => record.id !== editedId && normalizeSearchText(record.name) === nameKey,
  );
  if (nameKey === '' || !namesake) return null;
  const state = namesake.archived ? 'archived' : 'current';
  return (
    <Banner
      tone="cyan"
      icon="information-circle-outline"
      title={t(`catalog.duplicate.${state}`, { name: namesake.name })}
      message={t(`catalog.duplicate.${state}Hint`)}
    />
  );
}
