import type { CrewRole } from '@centrespot/domain/assignments/types';
import type { Candidate, NearbyMatch } from '@centrespot/domain/candidates/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useIsCompact } from '@/shared/components/layout/useIsCompact';
import { InitialsDisc } from '@/shared/components/ui/InitialsDisc';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { getColor, type Tone } from '@/shared/styles/theme';
import type { CandidateStatus } from '../candidate-status';
import { CandidateFactList } from './CandidateFactList';
import { FactLine } from './FactLine';
import { ProblemList } from './ProblemList';

const STATUS_TONES: Record<CandidateStatus['kind'], Tone> = {
  available: 'green',
  notAvailable: 'yellow',
  notEligible: 'yellow',
  inactive: 'grey',
  selected: 'lime',
  picked: 'cyan',
  drafted: 'cyan',
  appointed: 'grey',
};

function NearbyMatchLine({ nearbyMatch }: { nearbyMatch: NearbyMatch }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { homeTeam, awayTeam, kickoffAt, isDraft, isSameDay } = nearbyMatch;
  return (
    <FactLine
      icon="football-outline"
      tone={isSameDay ? 'yellow' : 'grey'}
      text={t(isDraft ? 'picker.nearbyDraft' : 'picker.nearbyMatch', {
        fixture: t('common.fixture', { homeTeam, awayTeam }),
        kickoff: formatDate(kickoffAt, 'shortDateTime'),
      })}
    />
  );
}

interface CandidateRowProps {
  candidate: Candidate;
  status: CandidateStatus;
  match: MatchView;
  role: CrewRole;
  isDisabled: boolean;
  isSaving: boolean;
  onPress: () => void;
}

export function CandidateRow(props: CandidateRowProps): ReactNode {
  const { candidate, status, match, role, isDisabled, isSaving, onPress } = props;
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { fullName, category, problems, facts, nearbyMatches, hasDeclined } = candidate;
  const tone = STATUS_TONES[status.kind];
  const statusLabel =
    'role' in status
      ? t(`picker.${status.kind}`, { role: t(`common.roles.${status.role}`) })
      : t(`picker.${status.kind}`);
  return (
    <Pressable
      role="button"
      aria-busy={isSaving}
      disabled={isDisabled}
      onPress={onPress}
      className={`gap-2 rounded-2xl border p-3 hover:border-edge active:opacity-70 ${status.kind === 'selected' ? 'border-lime' : 'border-raised'} ${isDisabled ? 'opacity-50' : ''}`}
    >
      <View className={isCompact ? 'gap-1.5' : 'flex-row items-center gap-2.5'}>
        {!isCompact && <InitialsDisc name={fullName} size={30} tone={tone} />}
        <View className={isCompact ? '' : 'flex-1'}>
          <Text weight="bold" numberOfLines={2}>
            {fullName}
          </Text>
          {category && (
            <Text size="caption" tone="grey">
              {t(`common.categories.${category}`)}
            </Text>
          )}
        </View>
        <View className={`flex-row ${isCompact ? '' : 'max-w-[45%]'}`}>
          {isSaving ? (
            <ActivityIndicator aria-hidden color={getColor('lime')} />
          ) : (
            <Pill label={statusLabel} tone={tone} hasDot />
          )}
        </View>
      </View>
      <ProblemList
        problems={problems}
        teamNames={{ home: match.homeTeam.name, away: match.awayTeam.name }}
      />
      <View className="gap-1">
        {hasDeclined && (
          <FactLine icon="close-circle-outline" tone="yellow" text={t('picker.hasDeclined')} />
        )}
        <CandidateFactList facts={facts} match={match} role={role} />
        {nearbyMatches.map((nearbyMatch) => (
          <NearbyMatchLine key={nearbyMatch.matchId} nearbyMatch={nearbyMatch} />
        ))}
      </View>
    </Pressable>
  );
}
