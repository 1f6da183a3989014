import type { BoardMatch, ReviewedDraft } from '@centrespot/domain/board/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidateFactList } from '@/features/picker/components/CandidateFactList';
import { ProblemList } from '@/features/picker/components/ProblemList';
import { Banner } from '@/shared/components/feedback/Banner';

/** Displays a draft's blocker or problems or, if it has none, the reason for the pick. */
export function DraftBanner({
  draft,
  match,
}: {
  draft: ReviewedDraft;
  match: BoardMatch;
}): ReactNode {
  const { fullName, role, blocker, problems, reason } = draft;
  const { t } = useTranslation();
  const title = t('board.draft.title', { name: fullName });
  if (blocker) {
    const message = t(`board.blockers.${blocker}`);
    return <Banner tone="red" icon="alert-circle-outline" title={title} message={message} />;
  }
  if (problems.length > 0) {
    const teamNames = { home: match.homeTeam.name, away: match.awayTeam.name };
    return (
      <Banner title={title}>
        <ProblemList problems={problems} teamNames={teamNames} />
      </Banner>
    );
  }
  if (!reason) {
    const message = t('board.draft.placedByStaff');
    return <Banner tone="cyan" icon="create-outline" title={title} message={message} />;
  }
  const highlight = t(`proposal.highlights.${reason.highlight}`);
  return (
    <Banner
      tone="cyan"
      icon="sparkles-outline"
      title={title}
      message={t('proposal.reason', { highlight, count: reason.eligibleCount })}
    >
      <CandidateFactList facts={reason.facts} match={match} role={role} />
    </Banner>
  );
}
