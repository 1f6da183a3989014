import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/shared/components/feedback/toast';
import { ReasonSheet, type AssignmentSheetProps } from './ReasonSheet';

export function ReleaseSheet(props: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirmRequest(): void {
    props.onClose();
    showToast({ title: t('assignment.release.done') });
  }

  return (
    <ReasonSheet
      {...props}
      kind="release"
      subtitle={t('assignment.release.message')}
      onSuccess={confirmRequest}
    />
  );
}
