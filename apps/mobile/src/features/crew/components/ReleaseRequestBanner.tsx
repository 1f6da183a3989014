import { hasOpenReleaseRequest } from '@centrespot/domain/assignments/status';
import type { StaffAssignment } from '@centrespot/domain/assignments/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/shared/components/feedback/Banner';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { AssignmentActionSheet } from './AssignmentActionSheet';
import { SlotButton } from './SlotButton';

interface ReleaseRequestBannerProps {
  match: MatchView;
  assignment: StaffAssignment;
  /** Omitted inside the picker, which already lists the replacements. */
  onReplace?: () => void;
  onRefused?: () => void;
}

/** Renders nothing unless `assignment` has an open release request. */
export function ReleaseRequestBanner({
  match,
  assignment,
  onReplace,
  onRefused,
}: ReleaseRequestBannerProps): ReactNode {
  const { role, releaseRequest } = assignment;
  const name = assignment.referee.fullName;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [isRefusing, setIsRefusing] = useState(false);
  if (!releaseRequest || !hasOpenReleaseRequest(assignment)) return null;

  return (
    <Banner
      icon="exit-outline"
      title={t('crew.release.title', { name })}
      message={releaseRequest.reason}
    >
      <Text size="caption" tone="grey">
        {t(`common.roles.${role}`)} · {formatDate(releaseRequest.requestedAt, 'shortDateTime')}
      </Text>
      <View className="mt-1 max-w-xs flex-row flex-wrap gap-2">
        {onReplace && (
          <SlotButton
            variant="warning"
            label={t('crew.release.replace')}
            subject={name}
            onPress={onReplace}
          />
        )}
        <SlotButton
          label={t('crew.release.refuse')}
          subject={name}
          onPress={() => setIsRefusing(true)}
        />
      </View>
      {isRefusing && (
        <AssignmentActionSheet
          action="refuseRelease"
          match={match}
          assignment={assignment}
          onClose={() => setIsRefusing(false)}
          onSaved={onRefused}
        />
      )}
    </Banner>
  );
}
