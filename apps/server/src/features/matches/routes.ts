import { cancelMatch, postponeMatch, reinstateMatch } from '@centrespot/domain/crew/match-status';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { applyCrewRule } from '../crew/apply-crew-rule';
import { createMatch } from './create-match';
import { readMatchPageJson } from './match-page-json';
import { getMatch } from './read-matches';
import { previewMatchEdit, updateMatch } from './update-match';

export function registerMatchRoutes(router: Router, { store, clock }: Services): void {
  router.addRoute(matchEndpoints.listMatches, ({ reply }, { query }) => {
    reply.type('application/json; charset=utf-8');
    return readMatchPageJson({ store, now: clock.getNow() }, query);
  });
  router.addQuery(matchEndpoints.getMatch, (context, { params }) => getMatch(context, params.id));
  router.addCommand(matchEndpoints.createMatch, (context, { body }) => createMatch(context, body));
  router.addCommand(matchEndpoints.updateMatch, (context, { params, body }) =>
    updateMatch(context, params.id, body),
  );
  router.addCommand(matchEndpoints.previewMatchEdit, (context, { params, body }) =>
    previewMatchEdit(context, params.id, body),
  );
  router.addCommand(matchEndpoints.cancelMatch, async (context, { params, body }) => {
    const { match } = await applyCrewRule(context, params.id, (crew) =>
      cancelMatch(crew, body.reason),
    );
    return match;
  });
  router.addCommand(matchEndpoints.postponeMatch, async (context, { params, body }) => {
    const { match } = await applyCrewRule(context, params.id, (crew) =>
      postponeMatch(crew, body.reason),
    );
    return match;
  });
  router.addCommand(matchEndpoints.reinstateMatch, async (context, { params }) => {
    const { match } = await applyCrewRule(context, params.id, reinstateMatch);
    return match;
  });
}
