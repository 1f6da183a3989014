import { addDuration, toTimestamp, type Timestamp } from '@centrespot/domain/common/time';
import type { Clock } from '../src/services';

/** A Monday, outside daylight saving time in Europe. */
export const START_TIME = '2030-03-04T09:00:00.000Z';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  constructor(private now: Timestamp = START_TIME) {}

  getNow() {
    return this.now;
  }

  setNow(now: string) {
    this.now = toTimestamp(now);
  }

  advanceBy(durationMs: number) {
    this.now = addDuration(this.now, durationMs);
  }
}
