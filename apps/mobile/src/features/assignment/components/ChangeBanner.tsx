import { listMatchDifferences } from '@centrespot/domain/matches/snapshot';
import type { MatchSnapshot, MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/shared/components/feedback/Banner';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

interface ChangeBannerProps {
  previousMatch: MatchSnapshot;
  match: MatchView;
}

export function ChangeBanner({ previousMatch, match }: ChangeBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const differences = listMatchDifferences(previousMatch, match);
  const isKickoffChanged = differences.some(({ field }) => field === 'kickoffAt');

  function formatValue(field: keyof MatchSnapshot, value: string | null): string {
    if (value === null) return t('common.notSet');
    return field === 'kickoffAt' ? formatDate(value, 'dateTime') : value;
  }

  // An edit that staff have reverted leaves nothing to show.
  if (differences.length === 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title={t(
        isKickoffChanged ? 'assignment.change.kickoffTitle' : 'assignment.change.detailsTitle',
      )}
    >
      {differences.map(({ field, previousValue, currentValue }) => (
        <View key={field}>
          {field !== 'kickoffAt' && (
            <Text size="caption" weight="semibold" tone="yellow">
              {t(`assignment.change.fields.${field}`)}
            </Text>
          )}
          <Text size="secondary" tone="grey">
            {t('assignment.change.previous', { value: formatValue(field, previousValue) })}
          </Text>
          <Text size="secondary" weight="bold">
            {t('assignment.change.current', { value: formatValue(field, currentValue) })}
          </Text>
        </View>
      ))}
    </Banner>
  );
}
