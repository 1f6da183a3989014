import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/shared/api/useApiPages';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { ShowMoreButton } from '@/shared/components/layout/ShowMoreButton';
import { Text } from '@/shared/components/ui/Text';
import { TimelineRow } from './TimelineRow';

const PAGE_SIZE = 15;
const ENDPOINTS = {
  match: timelineEndpoints.getMatchTimeline,
  user: timelineEndpoints.getUserTimeline,
};

interface TimelineProps {
  subject: keyof typeof ENDPOINTS;
  /** The id of the match or the user. */
  id: string;
}

/** A card that lists the audit entries of a match or a user, newest first. */
export function Timeline({ subject, id }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiPages(
    ENDPOINTS[subject],
    { params: { id }, query: { limit: PAGE_SIZE } },
    { topics: ['matches', 'users'] },
  );
  return (
    <InfoCard title={t('timeline.title')}>
      <QueryFrame query={query} skeletonCardCount={1}>
        {(entries) =>
          entries.length === 0 ? (
            <Text tone="grey">{t('timeline.empty')}</Text>
          ) : (
            <View role="list" aria-label={t('timeline.title')}>
              {entries.map((entry, index) => (
                <TimelineRow
                  key={entry.id}
                  entry={entry}
                  hasMatchLink={subject === 'user'}
                  isLast={index === entries.length - 1}
                />
              ))}
            </View>
          )
        }
      </QueryFrame>
      <ShowMoreButton query={query} />
    </InfoCard>
  );
}
