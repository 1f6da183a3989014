import { applyPatch } from '@centrespot/domain/common/patch';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningBanner } from '@/features/crew/components/WarningBanner';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import type { EditReview } from '../hooks/useMatchEdit';
import { MatchChangeList } from './MatchChangeList';

interface EditReviewSheetProps {
  /** The match before the edit. */
  match: MatchView;
  review: EditReview;
  isBusy: boolean;
  error: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function EditReviewSheet({
  match,
  review: { body, notifiedReferees, warnings },
  onConfirm,
  ...sheetProps
}: EditReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasWarnings = warnings.length > 0;
  return (
    <Sheet
      {...sheetProps}
      title={t('matches.review.title')}
      icon="create-outline"
      tone={hasWarnings ? 'yellow' : 'lime'}
      cancelLabel={t('common.form.keepEditing')}
      action={{
        label: t(hasWarnings ? 'matches.review.override' : 'matches.review.confirm'),
        variant: hasWarnings ? 'warning' : 'primary',
        onPress: onConfirm,
      }}
    >
      <WarningBanner problems={warnings} />
      <MatchChangeList previous={match} current={applyPatch(match, body)} />
      {notifiedReferees.length > 0 && (
        <InfoRow
          icon="notifications-outline"
          label={t('matches.review.notified', { count: notifiedReferees.length })}
          value={notifiedReferees.map(({ fullName }) => fullName).join(', ')}
        />
      )}
      {hasWarnings && (
        <Text size="secondary" tone="grey">
          {t('crew.override.message')}
        </Text>
      )}
    </Sheet>
  );
}
