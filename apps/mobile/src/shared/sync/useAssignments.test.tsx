import { addDuration, HOUR_MS, MINUTE_MS, type Timestamp } from '@centrespot/domain/common/time';
import { buildTestRefereeAssignment, buildTestUser, NOW } from '@centrespot/domain/test/builders';
import { renderHook } from '@testing-library/react-native';
import type { SyncSnapshot } from './sync-query';
import { useAssignments } from './useAssignments';
import { SnapshotContext } from './useSnapshot';

const respondBy = addDuration(NOW, HOUR_MS);

function renderAssignments() {
  let snapshot: SyncSnapshot = {
    cursor: '1',
    user: buildTestUser(),
    assignments: [buildTestRefereeAssignment({ respondBy })],
    alerts: [],
    reminders: [],
    association: {
      name: 'Northshire FA',
      timeZone: 'Europe/London',
      country: 'GB',
      language: 'en',
    },
    syncedAt: NOW,
    clockOffsetMs: 0,
  };
  const { result, rerender } = renderHook(useAssignments, {
    wrapper: ({ children }) => <SnapshotContext value={snapshot}>{children}</SnapshotContext>,
  });

  function applyEmptySync(syncedAt: Timestamp) {
    snapshot = { ...snapshot, syncedAt };
    rerender(undefined);
  }
  return { result, applyEmptySync };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test('a sync without changes returns the same array', () => {
  const { result, applyEmptySync } = renderAssignments();
  const previousAssignments = result.current;

  applyEmptySync(addDuration(NOW, MINUTE_MS));

  expect(result.current).toBe(previousAssignments);
});

test("a sync at an offer's deadline expires it before the device's clock does", () => {
  const { result, applyEmptySync } = renderAssignments();

  applyEmptySync(respondBy);

  expect(result.current).toMatchObject([{ status: 'expired' }]);
});
