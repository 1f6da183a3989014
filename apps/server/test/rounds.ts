import type { CrewRole } from '@centrespot/domain/assignments/types';
import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import type { AvailabilityBlockInput } from '@centrespot/domain/availability/schemas';
import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { proposalEndpoints, type StartProposalInput } from '@centrespot/domain/proposals/endpoints';
import { delay } from 'es-toolkit/promise';
import type { ApiClient } from './api-client';
import type { Department, Reference } from './department';

/** The first weekend after `START_TIME`. London is on UTC then. */
export const SATURDAY = '2030-03-09';
export const SUNDAY = '2030-03-10';

export function toKickoff(date: string, time = '15:00') {
  return `${date}T${time}:00.000Z`;
}

export function createBlock(
  { admin }: Department,
  referee: Reference,
  body: AvailabilityBlockInput,
) {
  return admin.api.call(availabilityEndpoints.createBlock, { params: { id: referee.id }, body });
}

export async function placeDraft(
  { admin }: Department,
  match: Reference,
  referee: Reference,
  role: CrewRole = 'main',
) {
  const { drafts } = await admin.api.call(boardEndpoints.setDrafts, {
    body: { drafts: [{ matchId: match.id, role, refereeId: referee.id }] },
  });
  return drafts[0]!;
}

/** Lists the drafts of all upcoming matches, in kick-off and role order. */
export async function listDrafts({ admin }: Department) {
  const { matches } = await admin.api.call(boardEndpoints.getBoard);
  return matches.flatMap(({ slots }) => slots.flatMap(({ draft }) => draft ?? []));
}

/** Creates a match that needs only a main referee. */
export async function createSoloMatch(department: Department, kickoffAt = toKickoff(SATURDAY)) {
  const competition = await department.createCompetition({ roles: ['main'] });
  return department.createMatch({ competitionId: competition.id, kickoffAt });
}

/** Starts a proposal and polls it until it has ended. */
export async function completeProposal(api: ApiClient, body: StartProposalInput) {
  let proposal = await api.call(proposalEndpoints.startProposal, { body });
  while (proposal.status === 'running') {
    await delay(25);
    proposal = await api.call(proposalEndpoints.getProposal, { params: { id: proposal.id } });
  }
  return proposal;
}

export function proposeCrews({ admin }: Department, matches: Reference[], allowSameDay?: boolean) {
  return completeProposal(admin.api, { matchIds: matches.map(({ id }) => id), allowSameDay });
}
