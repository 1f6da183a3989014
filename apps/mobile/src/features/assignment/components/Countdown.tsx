import { getDurationMs, SECOND_MS, type Timestamp } from '@centrespot/domain/common/time';
import { formatDuration } from '@centrespot/domain/messages/duration-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/shared/components/ui/Pill';
import { useServerNow } from '@/shared/sync/useServerNow';

export function Countdown({
  respondBy,
  isUrgent,
}: {
  respondBy: Timestamp;
  isUrgent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(SECOND_MS);
  const duration = formatDuration(getDurationMs(now, respondBy), t);
  return (
    <Pill
      isSolid
      icon="time-outline"
      tone={isUrgent ? 'yellow' : 'lime'}
      label={t('assignment.timeLeft', { duration })}
    />
  );
}
