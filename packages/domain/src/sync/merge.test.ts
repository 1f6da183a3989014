import { expect, test } from 'vitest';
import { buildTestRefereeAssignment, buildTestUser, NOW } from '../../test/builders';
import { applySyncResponse } from './merge';
import type { SyncResponse } from './types';

const offer = buildTestRefereeAssignment();
const otherOffer = buildTestRefereeAssignment();
const reminder = { assignmentId: offer.id, leadHours: 2, sendAt: NOW, sent: false };

function buildResponse(fields: Partial<SyncResponse> = {}): SyncResponse {
  const lists = { inbox: [], calendar: [], history: [], alerts: [] };
  return {
    serverTime: NOW,
    cursor: '1',
    isComplete: false,
    user: buildTestUser(),
    ...lists,
    ...fields,
  };
}

const state = applySyncResponse(
  undefined,
  buildResponse({ isComplete: true, inbox: [offer, otherOffer], reminders: [reminder] }),
);

test('a delta replaces an assignment by id, whichever list holds it', () => {
  const accepted = { ...offer, status: 'accepted' } as const;

  const { assignments } = applySyncResponse(state, buildResponse({ calendar: [accepted] }));

  expect(assignments).toEqual([accepted, otherOffer]);
});

test('absent reminders are unchanged', () => {
  expect(applySyncResponse(state, buildResponse()).reminders).toEqual([reminder]);
});

test('an empty list removes the reminders', () => {
  expect(applySyncResponse(state, buildResponse({ reminders: [] })).reminders).toEqual([]);
});

test('a complete response discards what it does not hold', () => {
  const response = buildResponse({ isComplete: true, inbox: [otherOffer] });

  expect(applySyncResponse(state, response).assignments).toEqual([otherOffer]);
});
