import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { getCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { revokeSessions } from './sessions';
import { requestSignInCode, signIn } from './sign-in';

export function registerAuthRoutes(router: Router, services: Services): void {
  router.addRoute(authEndpoints.requestCode, async (_exchange, { body }) => {
    await requestSignInCode(services, body.email);
    return {};
  });
  router.addRoute(authEndpoints.verifyCode, (_exchange, { body }) => signIn(services, body));
  router.addRoute(authEndpoints.signOut, async ({ request }) => {
    const { id } = getCaller(request).session;
    await services.store.runTransaction((transaction) => revokeSessions(transaction, { id }));
    return {};
  });
}
