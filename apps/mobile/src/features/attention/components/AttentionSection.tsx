import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import type { AttentionItem, AttentionKind } from '@centrespot/domain/attention/types';
import { MINUTE_MS } from '@centrespot/domain/common/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { AttentionItemList } from './AttentionItemList';

const PAGE_SIZE = 20;
/** The rows are not virtualised. Later items move up as earlier ones are fixed. */
const MAX_ITEM_COUNT = 100;

interface AttentionSectionProps {
  kind: AttentionKind;
  count: number;
  /** Listed until Show more loads a longer list. */
  firstItems: AttentionItem[];
}

export function AttentionSection({ kind, count, firstItems }: AttentionSectionProps): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState<number>();
  const query = useApiQuery(
    attentionEndpoints.getAttention,
    { query: { kind, limit } },
    {
      topics: ['matches', 'users', 'catalog'],
      refetchIntervalMs: MINUTE_MS,
      enabled: limit !== undefined,
      keepsPreviousData: true,
    },
  );
  const items = query.data?.items ?? firstItems;
  return (
    <View className="gap-1.5">
      <Text
        role="heading"
        aria-level={3}
        size="caption"
        weight="semibold"
        tone="grey"
        className="mt-1 uppercase"
      >
        {t(`attention.sections.${kind}`)} · {count}
      </Text>
      <AttentionItemList items={items} />
      <ErrorBanner error={query.error} />
      {items.length < Math.min(count, MAX_ITEM_COUNT) && (
        <Button
          size="pill"
          variant="link"
          label={t('common.actions.showMore')}
          isBusy={query.isLoading || query.isPlaceholderData}
          onPress={() => setLimit(Math.min((limit ?? items.length) + PAGE_SIZE, MAX_ITEM_COUNT))}
        />
      )}
    </View>
  );
}
