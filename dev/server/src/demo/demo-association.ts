import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import type { User } from '@centrespot/domain/users/types';
import type { Services } from '@centrespot/server/services';
import { addDays } from 'date-fns/addDays';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { subWeeks } from 'date-fns/subWeeks';
import { ALERTS, seedAlert } from './alerts';
import { createCatalog } from './catalog';
import {
  seedAcceptedMatches,
  seedNextRound,
  seedPendingOffers,
  seedUnappointedRound,
} from './coming-weeks';
import { createDemoApi } from './demo-api';
import { DemoDepartment } from './demo-department';
import { seedPastYear, WEEK_COUNT } from './past-year';
import { createPeople } from './people';

/** Simulates a year of an invented department's work through the real routes, ending now. */
export async function seedDemoAssociation(services: Services, admin: User): Promise<void> {
  const now = services.clock.getNow();
  // Two to eight days ahead, so that the next round has not started.
  const saturday = setHours(nextSaturday(addDays(now, 1)), 10);
  const api = await createDemoApi(services);

  await api.runJobsAt(subWeeks(saturday, WEEK_COUNT + 2));
  const catalog = await createCatalog(api, admin, saturday.getFullYear());
  const people = await createPeople(api, admin);
  const department = new DemoDepartment(api, people, catalog);
  const { assigner, referee, assistant, otherReferees } = people;
  await seedPastYear(department, saturday);
  await seedAlert(department, ALERTS.reports, [referee, assistant, ...otherReferees.slice(4)]);

  await api.runJobsAt(addDuration(now, -30 * HOUR_MS));
  await seedNextRound(department, saturday);
  await seedAcceptedMatches(department, saturday);
  await seedUnappointedRound(department, saturday);
  await seedAlert(department, ALERTS.fitness, otherReferees.slice(0, 14));
  await seedPendingOffers(department, saturday, now);
  await seedAlert(department, ALERTS.weather, otherReferees.slice(10, 19));
  await api.runJobsAt(now);

  // Without this, the first sign-in would show the backlog of notifications at once.
  for (const user of [assigner, referee, assistant]) {
    const { cursor } = await api.callAs(user, notificationEndpoints.listUndeliveredMessages, {});
    await api.callAs(user, notificationEndpoints.acknowledgeMessages, { body: { cursor } });
  }
  await api.close();
}
