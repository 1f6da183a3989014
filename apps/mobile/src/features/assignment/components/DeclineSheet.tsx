import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerConfirmation } from '../hooks/useAnswerConfirmation';
import { ReasonSheet, type AssignmentSheetProps } from './ReasonSheet';

export function DeclineSheet(props: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmAnswer = useAnswerConfirmation(props.onClose);
  return (
    <ReasonSheet
      {...props}
      kind="decline"
      onSuccess={() => confirmAnswer(t('assignment.decline.done'))}
    />
  );
}
