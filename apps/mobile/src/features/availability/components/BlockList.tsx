import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import {
  formatPeriodDates,
  formatPeriodDays,
  formatPeriodHours,
} from '@centrespot/domain/messages/period-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Icon } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Pill } from '@/shared/components/ui/Pill';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { listCoveredAssignments, type AvailabilityOwner } from '../availability-owner';

interface BlockCardProps {
  block: AvailabilityBlock;
  overlapCount: number;
  onPress: () => void;
}

function BlockCard({ block, overlapCount, onPress }: BlockCardProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const hours = formatPeriodHours(block, t);
  const singleIcon = hours === null ? 'ban-outline' : 'time-outline';
  const details = [
    hours ?? t('availability.period.allDay'),
    block.weekdays && formatPeriodDates(block, t, formatDate),
    block.createdBy !== block.refereeId && t('availability.list.addedByStaff'),
  ];
  return (
    <PressableCard
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-2xl bg-card p-3.5"
    >
      <IconTile
        icon={block.weekdays ? 'repeat-outline' : singleIcon}
        tone={hours === null ? 'red' : 'yellow'}
      />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{formatPeriodDays(block, t, formatDate)}</Text>
        <Text size="secondary" tone="grey">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {block.note !== null && (
          <Text size="secondary" tone="faint">
            {block.note}
          </Text>
        )}
        {overlapCount > 0 && (
          <View className="mt-1 flex-row">
            <Pill
              tone="yellow"
              icon="warning-outline"
              label={t('availability.list.overlaps', { count: overlapCount })}
            />
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableCard>
  );
}

interface BlockListProps {
  blocks: AvailabilityBlock[];
  owner: AvailabilityOwner;
  onEdit: (block: AvailabilityBlock) => void;
}

export function BlockList({ blocks, owner, onEdit }: BlockListProps): ReactNode {
  const { t } = useTranslation();
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('availability.list.emptyTitle')}
        message={t('availability.list.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading title={t('availability.list.title')} />
      {blocks.map((block) => (
        <BlockCard
          key={block.id}
          block={block}
          overlapCount={listCoveredAssignments(owner, [block]).length}
          onPress={() => onEdit(block)}
        />
      ))}
    </>
  );
}
