import { createContext, use } from 'react';
import type { SyncSnapshot } from './sync-query';

export const SnapshotContext = createContext<SyncSnapshot | null>(null);

/** Returns the last synced data. Every signed-in screen has it, offline too. */
export function useSnapshot(): SyncSnapshot {
  const snapshot = use(SnapshotContext);
  if (!snapshot) throw new Error('useSnapshot was called outside SnapshotContext');
  return snapshot;
}
