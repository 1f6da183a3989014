import type { Match } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { listEditedFields, type MatchField } from '../match-form';

/** The old and the new value of each field in which two versions of a match differ. */
export function MatchChangeList({
  previous,
  current,
}: {
  previous: Match;
  current: Match;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const catalogOptions = [
    ...useCatalogOptions('competitions', { includesArchived: true }),
    ...useCatalogOptions('teams', { includesArchived: true }),
    ...useCatalogOptions('stadiums', { includesArchived: true }),
  ];
  const fields = listEditedFields(previous, current);

  function formatValue(match: Match, field: MatchField): string {
    const fieldValue = match[field];
    if (fieldValue === null) return t('common.notSet');
    if (field === 'kickoffAt') return formatDate(fieldValue, 'dateTime');
    return catalogOptions.find(({ value }) => value === fieldValue)?.label ?? fieldValue;
  }

  if (fields.length === 0) return null;
  return (
    <View className="gap-3 rounded-2xl bg-raised p-4">
      {fields.map((field) => (
        <View key={field} className="gap-0.5">
          <Text size="caption" weight="semibold" tone="grey" className="uppercase">
            {t(`matches.form.fields.${field}`)}
          </Text>
          <Text size="secondary" tone="grey">
            {t('matches.change.previous', { value: formatValue(previous, field) })}
          </Text>
          <Text size="secondary" weight="bold">
            {t('matches.change.current', { value: formatValue(current, field) })}
          </Text>
        </View>
      ))}
    </View>
  );
}
