import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { createBlock, deleteBlock, listBlocks, replaceBlock } from './blocks';

export function registerAvailabilityRoutes(router: Router, { settings }: Services): void {
  router.addQuery(availabilityEndpoints.listBlocks, async (context, { params }) => ({
    blocks: await listBlocks(context, params.id),
  }));
  router.addCommand(availabilityEndpoints.createBlock, (context, { params, body }) =>
    createBlock(context, params.id, body, settings.association.timeZone),
  );
  router.addCommand(availabilityEndpoints.replaceBlock, (context, { params, body }) =>
    replaceBlock(context, params.id, body),
  );
  router.addCommand(availabilityEndpoints.deleteBlock, async (context, { params }) => {
    await deleteBlock(context, params.id);
    return {};
  });
}
