import type { ValueField } from '@centrespot/domain/imports/types';
import { createDateFormatter } from '@centrespot/domain/messages/date-format';
import type { Category, Duty } from '@centrespot/domain/users/types';
import { formatRound } from '@centrespot/domain/messages/match-text';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useSnapshot } from '@/shared/sync/useSnapshot';

/** Returns a function that formats a value of a row. Kick-offs are in the association's zone. */
export function useFormatValue(): (field: ValueField, value: string) => string {
  const { t } = useTranslation();
  const formatDate = createDateFormatter(useLanguage(), useSnapshot().association.timeZone);
  return (field, value) => {
    switch (field) {
      case 'kickoffAt':
        return formatDate(value, 'dateTime');
      case 'round':
        return formatRound(value, t);
      case 'category':
        return t(`common.categories.${value as Category}`);
      case 'duties':
        return value
          .split(',')
          .map((duty) => t(`common.duties.${duty as Duty}`))
          .join(', ');
      default:
        return value;
    }
  };
}
