import { HOUR_MS } from '@centrespot/domain/common/time';
import { profileEndpoints, userEndpoints } from '@centrespot/domain/users/endpoints';
import { toUser } from '@centrespot/domain/users/user-record';
import { getCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { createUser, inviteUser } from './create-user';
import { confirmEmailChange, requestEmailChange } from './email-change';
import { getUser, listUpcomingAssignments, listUsers } from './read-users';
import { saveUserPatch } from './save-user-patch';
import { updateUser } from './update-user';

/** The route mails any address that the caller names, so it is limited per session too. */
const EMAIL_CHANGE_OPTIONS = { config: { rateLimit: { max: 10, timeWindow: HOUR_MS } } };

export function registerUserRoutes(router: Router, services: Services): void {
  router.addQuery(userEndpoints.listUsers, (context, { query }) => listUsers(context, query));
  router.addQuery(userEndpoints.getUser, (context, { params }) => getUser(context, params.id));
  router.addQuery(userEndpoints.listUpcomingAssignments, async (context, { params }) => ({
    assignments: await listUpcomingAssignments(context, params.id),
  }));
  router.addCommand(userEndpoints.createUser, (context, { body }) => createUser(context, body));
  router.addCommand(userEndpoints.updateUser, (context, { params, body }) =>
    updateUser(context, params.id, body),
  );
  router.addCommand(userEndpoints.inviteUser, (context, { params }) =>
    inviteUser(context, params.id),
  );

  router.addQuery(profileEndpoints.getProfile, ({ actor }) => Promise.resolve(toUser(actor)));
  router.addCommand(profileEndpoints.updateProfile, (context, { body }) =>
    saveUserPatch(context, context.actor, body),
  );
  router.addCommand(
    profileEndpoints.requestEmailChange,
    async (context, { body }) => {
      await requestEmailChange(context, body.email);
      return {};
    },
    EMAIL_CHANGE_OPTIONS,
  );
  router.addRoute(profileEndpoints.confirmEmailChange, ({ request }, { body }) =>
    confirmEmailChange(services, getCaller(request).user, body),
  );
}
