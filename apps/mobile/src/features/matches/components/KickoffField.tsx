import { createDateFormatter } from '@centrespot/domain/messages/date-format';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/shared/components/form/DateTimeField';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import type { MatchForm } from '../match-form';

/** Where the device's time zone differs from the association's, a hint converts the kick-off. */
export function KickoffField({ control }: Pick<MatchForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useSnapshot().association;
  const formatDeviceDate = useFormatDate();
  const formatAssociationDate = createDateFormatter(useLanguage(), timeZone);
  const kickoffAt = useWatch({ control, name: 'kickoffAt' });

  function getHint(): string | undefined {
    const isTimestamp = kickoffAt.endsWith('Z');
    if (!isTimestamp) return undefined;
    const time = formatAssociationDate(kickoffAt, 'shortDateTime');
    if (time === formatDeviceDate(kickoffAt, 'shortDateTime')) return undefined;
    return t('matches.form.associationTime', { time, timeZone });
  }

  return (
    <DateTimeField
      control={control}
      name="kickoffAt"
      label={t('matches.form.fields.kickoffAt')}
      hint={getHint()}
    />
  );
}
