import type { AssignmentStatus, CrewRole } from '@centrespot/domain/assignments/types';
import type { MatchStatus } from '@centrespot/domain/matches/types';
import colors from './colors.json';

/** The name of a colour token. Tailwind classes use the same names. */
export type Tone = keyof typeof colors;

export type DisplayStatus = AssignmentStatus | MatchStatus | 'unfilled';

export const ROLE_TONES: Record<CrewRole, Tone> = {
  main: 'lime',
  assistant1: 'cyan',
  assistant2: 'cyan',
  fourth: 'yellow',
};

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  unfilled: 'grey',
  pending: 'yellow',
  accepted: 'green',
  declined: 'red',
  expired: 'red',
  withdrawn: 'grey',
  scheduled: 'cyan',
  completed: 'green',
  cancelled: 'red',
  postponed: 'yellow',
};

export function getColor(tone: Tone, opacity = 1): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return opacity === 1 ? colors[tone] : colors[tone] + alpha;
}

/** Returns the translucent background that text of the same tone sits on. */
export function getTint(tone: Tone): string {
  return getColor(tone, 0.12);
}
