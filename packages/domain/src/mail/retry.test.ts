import { describe, expect, test } from 'vitest';
import { NOW } from '../../test/builders';
import { getDurationMs } from '../common/time';
import { getRetryTime } from './retry';

describe('getRetryTime', () => {
  test('doubles the delay up to a minute', () => {
    const delays = [1, 2, 3, 4, 5, 2000].map((count) =>
      getDurationMs(NOW, getRetryTime(count, NOW)!),
    );

    expect(delays).toEqual([4000, 8000, 16_000, 32_000, 60_000, 60_000]);
  });

  test('gives up after three days of attempts', () => {
    expect(getRetryTime(3 * 24 * 60, NOW)).toBeNull();
  });
});
