import { useSelection, type Selection } from '@/shared/components/layout/useSelection';

export function useAssignmentSelection(): Selection {
  return useSelection((id) => `/assignments/${id}`);
}
