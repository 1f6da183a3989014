import type { MatchCrew } from '@centrespot/domain/crew/crew-change';
import type { CrewRepository } from '@centrespot/server/store/crews';
import type { Repositories } from '@centrespot/server/store/store';
import { groupBy } from 'es-toolkit/array';

export function createCrewRepository(
  store: Omit<Repositories, 'crews' | 'publish'>,
): CrewRepository {
  async function listCrews(matchIds: readonly string[]): Promise<MatchCrew[]> {
    const matches = await store.matches.lock(matchIds);
    const assignments = await store.assignments.list({ matchIds });
    const assignmentsByMatchId = groupBy(assignments, ({ matchId }) => matchId);
    return matches.map((match) => ({ match, assignments: assignmentsByMatchId[match.id] ?? [] }));
  }

  return {
    lock: listCrews,

    async lockByAssignment(assignmentId) {
      const assignments = await store.assignments.list({ ids: [assignmentId] });
      const [crew] = await listCrews(assignments.map(({ matchId }) => matchId));
      return crew;
    },

    async save(writes) {
      await store.assignments.save(writes.assignments);
      await store.reminders.save(writes.newReminders);
      await store.notifications.insert(writes.newNotifications);
      await store.audit.append(writes.newAuditEntries);
      await store.drafts.delete({ keys: writes.deletedDraftKeys });
    },
  };
}
