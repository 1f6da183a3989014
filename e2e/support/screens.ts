import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import type { Demo } from './demo';

export interface ScreenVisit {
  /** The route file's path in `src/app`, without its group, its extension and `index`. */
  route: string;
  /** Replaces `[id]` in `route`. */
  id?: string;
  /** The names of the tabs to select. */
  tabs?: string[];
  /** The names of buttons that each open a sheet. */
  sheets?: (string | RegExp)[];
}

/** Every screen of the app, with the demo records to show on it. */
export async function listScreenVisits(
  demo: Demo,
): Promise<Record<'referee' | 'admin', ScreenVisit[]>> {
  const referee = await demo.signIn('referee');
  const assigner = await demo.signIn('assigner');
  const { inbox } = await referee.api.call(syncEndpoints.getSync, {});
  const offer = inbox[0]!;
  const [alert] = (await assigner.api.call(alertEndpoints.listSentAlerts, {})).items;

  return {
    referee: [
      { route: '/inbox' },
      { route: '/assignments/[id]', id: offer.id, sheets: ['Accept', 'Decline'] },
      { route: '/calendar', tabs: ['Week'] },
      { route: '/availability', sheets: [/Several days/] },
      { route: '/history' },
      { route: '/statistics' },
      { route: '/alerts' },
      { route: '/profile', sheets: [/^Signed-in devices/, /^Language/] },
      { route: '/+not-found' },
    ],
    admin: [
      { route: '/matches', sheets: ['Create'] },
      { route: '/matches/[id]', id: offer.match.id, sheets: [/^Replace: /, /^Receipts: /] },
      { route: '/matches/[id]/edit', id: offer.match.id },
      { route: '/matches/new', sheets: [/^Home team: /] },
      { route: '/board', sheets: ['Board options'] },
      { route: '/fairness' },
      { route: '/referees' },
      { route: '/referees/[id]', id: referee.id, sheets: [/^Deactivate/] },
      { route: '/referees/[id]/availability', id: referee.id },
      { route: '/referees/[id]/edit', id: referee.id },
      { route: '/referees/new' },
      { route: '/staff' },
      { route: '/staff/[id]', id: assigner.id },
      { route: '/staff/[id]/edit', id: assigner.id },
      { route: '/staff/new' },
      { route: '/catalog', sheets: [/^Add /] },
      { route: '/sent-alerts' },
      { route: '/sent-alerts/[id]', id: alert!.id },
      { route: '/sent-alerts/new' },
      { route: '/import' },
      { route: '/export' },
    ],
  };
}
