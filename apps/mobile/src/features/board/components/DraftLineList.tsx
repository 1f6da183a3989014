import { getDraftId } from '@centrespot/domain/board/keys';
import type { DraftLine } from '@centrespot/domain/board/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProblemList } from '@/features/picker/components/ProblemList';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

const PAGE_SIZE = 20;

interface DraftLineListProps {
  drafts: DraftLine[];
  renderAction?: (draft: DraftLine) => ReactNode;
}

/** Lists each draft with its blocker or problems. */
export function DraftLineList({ drafts, renderAction }: DraftLineListProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function renderDraft(draft: DraftLine): ReactNode {
    const { fullName, role, homeTeam, awayTeam, kickoffAt, blocker, problems } = draft;
    return (
      <View key={getDraftId(draft)} className="mt-1 gap-1 border-t border-white/10 pt-2">
        <Text size="secondary" weight="bold">
          {fullName}
        </Text>
        <Text size="caption" tone="grey">
          {t('board.send.line', {
            role: t(`common.roles.${role}`),
            fixture: t('common.fixture', { homeTeam, awayTeam }),
            kickoff: formatDate(kickoffAt, 'shortDateTime'),
          })}
        </Text>
        {blocker && <Text size="secondary">{t(`board.blockers.${blocker}`)}</Text>}
        <ProblemList problems={problems} teamNames={{ home: homeTeam, away: awayTeam }} />
        {renderAction?.(draft)}
      </View>
    );
  }

  return (
    <>
      {drafts.slice(0, visibleCount).map(renderDraft)}
      {drafts.length > visibleCount && (
        <Button
          variant="link"
          label={t('common.actions.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
