import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/time';
import type { Translate } from './translator';

/** Formats `durationMs` in its two largest units, rounded down. A negative one counts as zero. */
export function formatDuration(durationMs: number, t: Translate): string {
  const totalMs = Math.max(durationMs, 0);
  const days = Math.floor(totalMs / DAY_MS);
  const hours = Math.floor((totalMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((totalMs % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((totalMs % MINUTE_MS) / SECOND_MS);
  if (days > 0) return t('common.duration.days', { days, hours });
  return hours > 0
    ? t('common.duration.hours', { hours, minutes })
    : t('common.duration.minutes', { minutes, seconds });
}
