import { canEditMatch } from '@centrespot/domain/matches/lifecycle';
import type { Match } from '@centrespot/domain/matches/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useServerNow } from '@/shared/sync/useServerNow';

export function MatchNotesCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const isEditable = canEditMatch(match, useServerNow());
  const hasNotes = match.notes !== null;
  if (!hasNotes && !isEditable) return null;
  return (
    <InfoCard title={t('matches.detail.notesTitle')}>
      {hasNotes ? (
        <Text selectable>{match.notes}</Text>
      ) : (
        <Text size="secondary" tone="grey">
          {t('matches.detail.noNotes')}
        </Text>
      )}
      {isEditable && (
        <Button
          size="pill"
          variant="secondary"
          label={t(hasNotes ? 'matches.detail.editNotes' : 'matches.detail.addNotes')}
          onPress={() => router.push(`/matches/${match.id}/edit`)}
          className="self-start"
        />
      )}
    </InfoCard>
  );
}
