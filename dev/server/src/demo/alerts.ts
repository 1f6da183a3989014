import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import type { SendAlertInput } from '@centrespot/domain/alerts/schemas';
import type { User } from '@centrespot/domain/users/types';
import type { DemoDepartment } from './demo-department';

export const ALERTS = {
  reports: {
    title: 'Match reports are due within 24 hours',
    body: 'Several reports arrived late last month. Send yours by the evening after the match, and ring the department the same day about any red card or abandoned match.',
  },
  fitness: {
    title: 'Fitness test: book your slot',
    body: 'The next fitness test is at the Kingsmere athletics track in three weeks. Book a morning or afternoon slot with Helen by Friday, and bring your medical certificate.',
    audienceCategory: 'first',
  },
  weather: {
    title: 'Heavy rain forecast: inspect pitches early',
    body: 'Arrive two hours before kick-off this week and inspect the pitch with the ground staff. If it is unplayable, ring the department before you tell the clubs.',
  },
} satisfies Record<string, SendAlertInput>;

export async function seedAlert(
  { api, people }: DemoDepartment,
  body: SendAlertInput,
  readers: readonly User[],
): Promise<void> {
  const { id } = await api.callAs(people.assigner, alertEndpoints.sendAlert, { body });
  for (const reader of readers) {
    await api.callAs(reader, alertEndpoints.markAlertsRead, { body: { alertIds: [id] } });
  }
}
