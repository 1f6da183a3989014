import type { AttentionItem } from '@centrespot/domain/attention/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { FormatDate } from '@centrespot/domain/messages/date-format';
import type { Translate } from '@centrespot/domain/messages/translator';

function describeMatch(match: MatchView, t: Translate, formatDate: FormatDate): string {
  const fixture = t('common.fixture', {
    homeTeam: match.homeTeam.shortName,
    awayTeam: match.awayTeam.shortName,
  });
  return `${formatDate(match.kickoffAt, 'shortDateTime')} · ${fixture}`;
}

export function describeAttentionItem(
  item: AttentionItem,
  t: Translate,
  formatDate: FormatDate,
): { title: string; detail: string } {
  switch (item.kind) {
    case 'mail_delayed':
      return {
        title: t('attention.titles.mail_delayed', { count: item.delayedCount }),
        detail: t('attention.delayedMailDetail'),
      };
    case 'mail_failed':
      return {
        title: t('attention.titles.mail_failed', { name: item.user.fullName }),
        detail: item.user.email,
      };
    case 'stadium_without_location':
      return {
        title: t('attention.titles.stadium_without_location', { name: item.stadium.name }),
        detail: t('attention.stadiumDetail'),
      };
    case 'postponed':
      return {
        title: t('attention.titles.postponed'),
        detail: describeMatch(item.match, t, formatDate),
      };
    case 'unfilled': {
      const roleNames = item.roles.map((role) => t(`common.roles.${role}`));
      return {
        title: t('attention.titles.unfilled', { count: roleNames.length, role: roleNames[0] }),
        detail: describeMatch(item.match, t, formatDate),
      };
    }
    default:
      return {
        title: t(`attention.titles.${item.kind}`, {
          name: item.user.fullName,
          time: formatDate(item.respondBy, 'time'),
        }),
        detail: describeMatch(item.match, t, formatDate),
      };
  }
}
