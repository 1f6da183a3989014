import { RefereePlanner } from '@centrespot/domain/imports/referees/referee-planner';
import { insertUsers, sendInvitations } from '../users/create-user';
import { saveUserPatch } from '../users/save-user-patch';
import { listWrites, loadHistories, type PlanImport } from './import-plan';
import { mapInTimeSlices, runInBatches } from './time-slices';

export const planRefereeImport: PlanImport = async (context, table) => {
  const users = await context.store.users.list({});
  const histories = await loadHistories(context.store, users);
  const planner = new RefereePlanner(users, histories, context, context.association.country);
  const rows = await mapInTimeSlices(table.rows, (row) =>
    planner.planRow(row, table.layout.columns),
  );
  return {
    rows,
    resolvers: [planner.categories],
    async saveRows() {
      const writes = listWrites(rows);
      for (const write of writes) {
        if ('patch' in write) await saveUserPatch(context, write.user, write.patch);
      }
      const newUsers = writes.flatMap((write) => ('record' in write ? write.record : []));
      await runInBatches(newUsers, async (batch) => {
        await insertUsers(context, batch);
        if (context.options.invite) await sendInvitations(context, batch);
      });
    },
  };
};
