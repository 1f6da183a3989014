import { summarizeDrafts } from '@centrespot/domain/board/board';
import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { Router } from '../../http/router';
import { clearDrafts, setDrafts } from './edit-drafts';
import { findBoardStart } from './find-board-start';
import { getBoard, listRounds } from './read-board';
import { sendDrafts } from './send-drafts';

/** Fits a draft in every slot of a full board. */
const DRAFT_LIST_OPTIONS = { bodyLimit: 1024 * 1024 };

export function registerBoardRoutes(router: Router): void {
  router.addQuery(boardEndpoints.getBoard, (context, { query }) => getBoard(context, query));
  router.addQuery(boardEndpoints.getBoardStart, async (context, { query }) => ({
    kickoffAt: await findBoardStart(context, query.competitionId),
  }));
  router.addQuery(boardEndpoints.listRounds, (context, { params }) =>
    listRounds(context, params.id),
  );
  router.addQuery(boardEndpoints.getSendSummary, async (context, { query }) => {
    const { matches } = await getBoard(context, query);
    return summarizeDrafts(matches);
  });
  router.addCommand(
    boardEndpoints.setDrafts,
    async (context, { body }) => ({ drafts: await setDrafts(context, body.drafts) }),
    DRAFT_LIST_OPTIONS,
  );
  router.addCommand(boardEndpoints.clearDrafts, async (context, { body }) => ({
    clearedCount: await clearDrafts(context, { matchIds: body.matchIds }),
  }));
  router.addCommand(
    boardEndpoints.sendDrafts,
    (context, { body }) => sendDrafts(context, body),
    DRAFT_LIST_OPTIONS,
  );
}
