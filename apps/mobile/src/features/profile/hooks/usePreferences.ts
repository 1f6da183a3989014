import { applyPatch } from '@centrespot/domain/common/patch';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import type { UpdateProfileInput } from '@centrespot/domain/users/schemas';
import type { User } from '@centrespot/domain/users/types';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showErrorToast } from '@/shared/components/feedback/toast';
import { useCurrentUser } from '@/state/useCurrentUser';

/** `user` shows a change while it is being saved, and reverts with a toast if that fails. */
export function usePreferences(): {
  user: User;
  savePreference: (patch: UpdateProfileInput) => void;
} {
  const user = useCurrentUser();
  const update = useApiMutation(profileEndpoints.updateProfile, { onError: showErrorToast });
  return {
    user: update.isPending ? applyPatch(user, update.variables.body) : user,
    savePreference: (body) => update.mutate({ body }),
  };
}
