import { calendarFeedEndpoints } from '@centrespot/domain/calendar-feed/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { FeedAddress } from './FeedAddress';

export function CalendarFeedSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const status = useApiQuery(calendarFeedEndpoints.getFeedStatus, {});
  const creation = useApiMutation(calendarFeedEndpoints.createFeed);
  const deletion = useApiMutation(calendarFeedEndpoints.deleteFeed, {
    onSuccess() {
      onClose();
      showToast({ title: t('profile.feed.turnedOff') });
    },
  });
  const createAction = status.data && {
    label: t(status.data.isEnabled ? 'profile.feed.replace' : 'profile.feed.create'),
    onPress: () => creation.mutate({}),
  };

  return (
    <Sheet
      title={t('profile.feed.title')}
      icon="calendar-outline"
      onClose={onClose}
      isBusy={creation.isPending}
      error={creation.error ?? deletion.error}
      action={creation.data ? undefined : createAction}
    >
      {creation.data ? (
        <FeedAddress url={creation.data.url} />
      ) : (
        <QueryFrame query={status} skeletonCardCount={1}>
          {({ isEnabled }) => (
            <>
              <Text tone="grey">
                {t(isEnabled ? 'profile.feed.enabled' : 'profile.feed.introduction')}
              </Text>
              {isEnabled && (
                <Button
                  variant="danger"
                  label={t('profile.feed.turnOff')}
                  isBusy={deletion.isPending}
                  onPress={() => deletion.mutate({})}
                />
              )}
            </>
          )}
        </QueryFrame>
      )}
    </Sheet>
  );
}
