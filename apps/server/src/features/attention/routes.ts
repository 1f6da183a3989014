import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import { requireFirst } from '@centrespot/domain/common/errors';
import type { Router } from '../../http/router';
import { requeueFailedMail } from '../mail/requeue-failed-mail';
import { getAttention } from './get-attention';

export function registerAttentionRoutes(router: Router): void {
  router.addQuery(attentionEndpoints.getAttention, (context, { query }) =>
    getAttention(context, query),
  );
  router.addCommand(attentionEndpoints.retryFailedMail, async (context, { params }) => {
    const user = requireFirst(await context.store.users.list({ ids: [params.id] }));
    await requeueFailedMail(context, user.id);
    return {};
  });
}
