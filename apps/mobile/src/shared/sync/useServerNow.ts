import {
  getLaterTimestamp,
  SECOND_MS,
  toTimestamp,
  type Timestamp,
} from '@centrespot/domain/common/time';
import { useEffect, useState } from 'react';
import { useSnapshot } from './useSnapshot';

/** Returns the time by the server's clock, and renders again every `intervalMs`. */
export function useServerNow(intervalMs: number = 30 * SECOND_MS): Timestamp {
  const { clockOffsetMs, syncedAt } = useSnapshot();
  const [deviceNowMs, setDeviceNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getLaterTimestamp(toTimestamp(deviceNowMs + clockOffsetMs), syncedAt);
}
