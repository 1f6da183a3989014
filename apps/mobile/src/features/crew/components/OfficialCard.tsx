import type { StaffAssignment } from '@centrespot/domain/assignments/types';
import type { Match } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonCard } from '@/shared/components/cards/PersonCard';
import { RoleBadge } from '@/shared/components/match/RoleBadge';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { ROLE_TONES } from '@/shared/styles/theme';
import { OfficialFlags } from './OfficialFlags';
import { ReceiptProgress } from './ReceiptProgress';

function Reason({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View className="gap-0.5 border-l-2 border-edge pl-3">
      <Text size="caption" tone="grey">
        {label}
      </Text>
      <Text size="secondary" selectable>
        {text}
      </Text>
    </View>
  );
}

interface OfficialCardProps {
  match: Match;
  assignment: StaffAssignment;
  onOpenReceipts: () => void;
  /** The buttons at the bottom. */
  children: ReactNode;
}

export function OfficialCard({
  match,
  assignment,
  onOpenReceipts,
  children,
}: OfficialCardProps): ReactNode {
  const { role, status, referee, declineReason, releaseRequest, withdrawalCause } = assignment;
  const { t } = useTranslation();
  const formatDate = useFormatDate();

  function getSubtitle(): string {
    const deadline = formatDate(assignment.respondBy, 'shortDateTime');
    if (status === 'pending') return t('crew.answerBy', { deadline });
    if (status === 'expired') return t('crew.expiredAt', { deadline });
    return withdrawalCause ? t(`crew.withdrawalCauses.${withdrawalCause}`) : referee.email;
  }

  return (
    <PersonCard
      name={referee.fullName}
      subtitle={getSubtitle()}
      tone={ROLE_TONES[role]}
      badges={
        <>
          <RoleBadge role={role} />
          <StatusPill status={status} />
          <OfficialFlags match={match} assignment={assignment} />
        </>
      }
    >
      {declineReason !== null && <Reason label={t('crew.declineReason')} text={declineReason} />}
      {releaseRequest && <Reason label={t('crew.releaseReason')} text={releaseRequest.reason} />}
      <ReceiptProgress assignment={assignment} onPress={onOpenReceipts} />
      {children}
    </PersonCard>
  );
}
