import type { AlertRecipient } from '@centrespot/domain/alerts/types';
import { createSearchPredicate } from '@centrespot/domain/common/text';
import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/shared/components/form/SearchField';
import { useDebouncedValue } from '@/shared/components/form/useDebouncedValue';
import { List } from '@/shared/components/layout/List';
import { Chip } from '@/shared/components/ui/Chip';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { Text } from '@/shared/components/ui/Text';
import { RecipientRow } from './RecipientRow';

const FILTER_NAMES = ['all', 'unread', 'read'] as const;

interface RecipientListProps {
  recipients: AlertRecipient[];
  /** Scrolls with the rows. */
  header: ReactNode;
}

export function RecipientList({ recipients, header }: RecipientListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTER_NAMES)[number]>('all');
  const search = useDebouncedValue(searchText.trim());
  const matchesSearch = createSearchPredicate(search);
  const all = recipients
    .filter(({ fullName }) => matchesSearch(fullName))
    .map((recipient) => ({ ...recipient, id: recipient.userId }));
  const [unread, read] = partition(all, ({ readAt }) => readAt === null);
  const resultsByFilter = { all, unread, read };

  return (
    <List
      items={resultsByFilter[filter]}
      renderItem={(recipient) => <RecipientRow recipient={recipient} />}
      header={
        <>
          {header}
          <View className="gap-1">
            <SearchField
              label={t('sentAlerts.recipients.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <ChipRow>
              {FILTER_NAMES.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={t(`sentAlerts.recipients.filters.${name}`)}
                  count={resultsByFilter[name].length}
                  isSelected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </ChipRow>
          </View>
        </>
      }
      emptyState={
        <Text size="secondary" tone="grey" className="py-6 text-center">
          {search === ''
            ? t(`sentAlerts.recipients.empty.${filter}`)
            : t('sentAlerts.recipients.noResults')}
        </Text>
      }
    />
  );
}
