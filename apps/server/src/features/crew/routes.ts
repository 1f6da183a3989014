import { toAssignment } from '@centrespot/domain/assignments/referee-view';
import type { CrewRole } from '@centrespot/domain/assignments/types';
import { correctCrew } from '@centrespot/domain/crew/correction';
import { listActiveAssignments, type CrewChange } from '@centrespot/domain/crew/crew-change';
import { crewEndpoints, type CrewResult } from '@centrespot/domain/crew/endpoints';
import { offerSlots } from '@centrespot/domain/crew/offer';
import type { Router } from '../../http/router';
import { generateOrderedId } from '../../ordered-id';
import { applyCrewRule } from './apply-crew-rule';

function toCrewResult(change: CrewChange, slots: readonly { role: CrewRole }[]): CrewResult {
  const holders = listActiveAssignments(change);
  const assignments = slots.flatMap((slot) => holders.filter(({ role }) => role === slot.role));
  return { assignments: assignments.map(toAssignment) };
}

export function registerCrewRoutes(router: Router): void {
  router.addCommand(crewEndpoints.sendCrew, async (context, { params, body }) => {
    const change = await applyCrewRule(
      context,
      params.id,
      (crew) => offerSlots(crew, body, generateOrderedId),
      body.overrideRefereeIds,
    );
    return toCrewResult(change, body.crew);
  });
  router.addCommand(crewEndpoints.correctCrew, async (context, { params, body }) => {
    const change = await applyCrewRule(context, params.id, (crew) =>
      correctCrew(crew, body.crew, generateOrderedId),
    );
    return toCrewResult(change, body.crew);
  });
}
