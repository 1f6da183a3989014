import { groupBy } from 'es-toolkit/array';
import { CREW_ROLES, type CrewRole } from '../assignments/types';
import type { Association } from '../association/types';
import type { Timestamp } from '../common/time';
import type { MatchListItem } from '../matches/types';
import type { FormatDate } from '../messages/date-format';
import { formatCompetitionAndRound, formatFixture } from '../messages/match-text';
import type { Translate } from '../messages/translator';
import { findOfficial } from './tables';
import type { AppointmentSheet, SheetCell } from './types';

function buildCrewCell(match: MatchListItem, role: CrewRole, t: Translate): SheetCell {
  if (match.status === 'cancelled' || match.status === 'postponed') {
    return { text: role === 'main' ? t(`common.statuses.${match.status}`).toUpperCase() : '' };
  }
  const official = findOfficial(match, role);
  if (official?.status === 'accepted') return { text: official.fullName };
  if (official) return { text: t('exporting.sheet.unconfirmed', { name: official.fullName }) };
  const isOpen = match.status === 'scheduled' && match.competition.roles.includes(role);
  return { text: isOpen ? t('exporting.sheet.unfilled') : '–', isMuted: true };
}

/** The sheet goes to clubs and notice boards, so it holds nothing of an official but the name. */
export function buildAppointmentSheet(
  matches: readonly MatchListItem[],
  context: { association: Association; now: Timestamp; t: Translate; formatDate: FormatDate },
): AppointmentSheet {
  const { association, now, t, formatDate } = context;
  const buildRow = (match: MatchListItem): SheetCell[] => [
    { text: formatDate(match.kickoffAt, 'time'), detail: formatDate(match.kickoffAt, 'date') },
    {
      text: formatFixture(match, t),
      detail: [match.stadium.name, match.stadium.city].filter(Boolean).join(', '),
    },
    ...CREW_ROLES.map((role) => buildCrewCell(match, role, t)),
  ];
  const groups = groupBy(matches, ({ competitionId, round }) => `${competitionId}:${round}`);

  return {
    title: t('exporting.sheet.title'),
    subtitle: t('exporting.sheet.subtitle', {
      association: association.name,
      timeZone: association.timeZone,
      now: formatDate(now, 'dateTime'),
    }),
    headers: [
      t('exporting.sheet.kickoff'),
      t('exporting.sheet.match'),
      ...CREW_ROLES.map((role) => t(`common.roles.${role}`)),
    ],
    sections: Object.values(groups).map((group) => ({
      heading: group[0] ? formatCompetitionAndRound(group[0], t) : '',
      rows: group.map(buildRow),
    })),
    emptyText: t('exporting.sheet.empty'),
    legend: t('exporting.sheet.legend'),
    pageLabel: t('exporting.sheet.page', { page: '{page}', pageCount: '{pageCount}' }),
  };
}
