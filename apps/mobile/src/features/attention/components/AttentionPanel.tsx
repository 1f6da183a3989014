import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import { ATTENTION_KINDS, type AttentionKind } from '@centrespot/domain/attention/types';
import { MINUTE_MS } from '@centrespot/domain/common/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { Banner } from '@/shared/components/feedback/Banner';
import { Skeleton } from '@/shared/components/feedback/Skeleton';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { ATTENTION_GROUPS, countItems } from '../attention-groups';
import { AttentionItemList } from './AttentionItemList';
import { AttentionSection } from './AttentionSection';
import { AttentionTile } from './AttentionTile';

const COLLAPSED_ITEM_COUNT = 3;
const ITEMS_PER_SECTION = 5;

/** The soonest items beneath a tile per group. A tile, or Show all, expands them into sections. */
export function AttentionPanel({ isHiddenWhenEmpty }: { isHiddenWhenEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const [expandedKinds, setExpandedKinds] = useState<readonly AttentionKind[]>([]);
  const query = useApiQuery(
    attentionEndpoints.getAttention,
    { query: { limit: ITEMS_PER_SECTION } },
    { topics: ['matches', 'users', 'catalog'], refetchIntervalMs: MINUTE_MS },
  );
  const attention = query.data;

  if (!attention) {
    if (!query.error) return <Skeleton cardCount={1} />;
    return (
      <Banner icon="cloud-offline-outline" title={t('attention.loadFailed')}>
        <Button
          size="pill"
          variant="secondary"
          label={t('common.actions.retry')}
          onPress={query.refetch}
          className="self-start"
        />
      </Banner>
    );
  }

  const itemCount = countItems(attention, ATTENTION_KINDS);
  if (itemCount === 0) {
    if (isHiddenWhenEmpty) return null;
    return <Banner tone="green" icon="checkmark-circle-outline" title={t('attention.allClear')} />;
  }

  const sectionKinds = expandedKinds.filter((kind) => attention.counts[kind] > 0);
  const isExpanded = sectionKinds.length > 0;
  const toggleLink = {
    label: isExpanded ? t('attention.showFewer') : t('attention.showAll', { count: itemCount }),
    onPress: () => setExpandedKinds(isExpanded ? [] : ATTENTION_KINDS),
  };

  return (
    <View role="region" aria-label={t('attention.title')} className="-mt-2 gap-2.5">
      <SectionHeading
        title={t('attention.title')}
        link={isExpanded || itemCount > COLLAPSED_ITEM_COUNT ? toggleLink : undefined}
      />
      <View className="flex-row gap-2">
        {ATTENTION_GROUPS.map((group) => (
          <AttentionTile
            key={group.name}
            group={group}
            count={countItems(attention, group.kinds)}
            isExpanded={isExpanded && expandedKinds === group.kinds}
            onPress={() => setExpandedKinds(expandedKinds === group.kinds ? [] : group.kinds)}
          />
        ))}
      </View>
      {!isExpanded && <AttentionItemList items={attention.items.slice(0, COLLAPSED_ITEM_COUNT)} />}
      {sectionKinds.map((kind) => (
        <AttentionSection
          key={kind}
          kind={kind}
          count={attention.counts[kind]}
          firstItems={attention.items.filter((item) => item.kind === kind)}
        />
      ))}
    </View>
  );
}
