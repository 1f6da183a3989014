import type { MatchView } from '../matches/types';
import type { Translate } from './translator';

export function formatFixture(
  match: Pick<MatchView, 'homeTeam' | 'awayTeam'>,
  t: Translate,
): string {
  return t('common.fixture', { homeTeam: match.homeTeam.name, awayTeam: match.awayTeam.name });
}

/** Labels a numeric round, and returns a named one, such as "Semi-final", unchanged. */
export function formatRound(round: string, t: Translate): string {
  return /^\d+$/.test(round) ? t('common.round', { round }) : round;
}

export function formatCompetitionAndRound(
  match: Pick<MatchView, 'competition' | 'round'>,
  t: Translate,
): string {
  const { competition, round } = match;
  return round === null ? competition.name : `${competition.name} · ${formatRound(round, t)}`;
}
