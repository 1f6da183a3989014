import type { CrewWarning, EligibilityProblem } from '@centrespot/domain/eligibility/types';
import type { FormatDate } from '@centrespot/domain/messages/date-format';
import { formatPeriod } from '@centrespot/domain/messages/period-text';
import type { Translate } from '@centrespot/domain/messages/translator';

export interface TeamNames {
  home: string;
  away: string;
}

function describeCause(
  problem: EligibilityProblem,
  t: Translate,
  formatDate: FormatDate,
  teamNames?: TeamNames,
): string {
  switch (problem.kind) {
    case 'clash':
      return t(problem.isDraft ? 'eligibility.draftClash' : 'eligibility.clash', {
        kickoff: formatDate(problem.kickoffAt, 'shortDateTime'),
      });
    case 'unavailable':
      return t('eligibility.unavailable', { period: formatPeriod(problem.period, t, formatDate) });
    case 'duty':
      return t(`eligibility.duty.${problem.duty}`);
    case 'category': {
      const minimum = t(`common.categories.${problem.minimumCategory}`);
      if (problem.category === null) return t('eligibility.noCategory', { minimum });
      const category = t(`common.categories.${problem.category}`);
      return t('eligibility.category', { category, minimum });
    }
    case 'excluded_team':
      return teamNames
        ? t('eligibility.excludedTeam', { team: teamNames[problem.side] })
        : t(`eligibility.excludedSide.${problem.side}`);
  }
}

/** Formats `problem` in one line, which for a `CrewWarning` starts with the referee's name. */
export function describeProblem(
  problem: EligibilityProblem | CrewWarning,
  t: Translate,
  formatDate: FormatDate,
  teamNames?: TeamNames,
): string {
  const cause = describeCause(problem, t, formatDate, teamNames);
  return 'fullName' in problem
    ? t('eligibility.warning', { name: problem.fullName, problem: cause })
    : cause;
}
