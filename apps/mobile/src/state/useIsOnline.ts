import { useRuntime } from '@/providers/runtime-context';
import { useObservable } from '@/shared/observable';

export function useIsOnline(): boolean {
  return useObservable(useRuntime().isOnline);
}
