import { useSelection, type Selection } from '@/shared/components/layout/useSelection';
import type { PeopleGroup } from '../people-group';

export function usePersonSelection(group: PeopleGroup): Selection {
  return useSelection((id) => `/${group}/${id}`);
}
