import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/shared/components/feedback/toast';
import { CompetitionSheet } from './CompetitionSheet';
import type { RecordSheetProps } from './RecordSheetFrame';
import { StadiumSheet } from './StadiumSheet';
import { TeamSheet } from './TeamSheet';

const SHEETS: { [Kind in CatalogKind]: ComponentType<RecordSheetProps<Kind>> } = {
  stadiums: StadiumSheet,
  teams: TeamSheet,
  competitions: CompetitionSheet,
};

interface CatalogFormSheetProps<Kind extends CatalogKind> {
  kind: Kind;
  /** The record to edit. Without it, the sheet adds one. */
  record?: CatalogRecordByKind[Kind];
  onSaved?: (record: CatalogRecordByKind[Kind]) => void;
  /** Also called after a save. */
  onClose: () => void;
}

export function CatalogFormSheet<Kind extends CatalogKind>({
  kind,
  record,
  onSaved,
  onClose,
}: CatalogFormSheetProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const RecordSheet: ComponentType<RecordSheetProps<Kind>> = SHEETS[kind];

  function confirmSave(savedRecord: CatalogRecordByKind[Kind]): void {
    onSaved?.(savedRecord);
    onClose();
    showToast({ title: t('catalog.saved', { name: savedRecord.name }) });
  }
  return <RecordSheet record={record} onSaved={confirmSave} onClose={onClose} />;
}
