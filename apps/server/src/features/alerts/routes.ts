import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import type { Router } from '../../http/router';
import { readPage } from '../../store/read-page';
import { markAlertsRead } from './received-alerts';
import { getSentAlert, sendAlert } from './sent-alerts';

export function registerAlertRoutes(router: Router): void {
  router.addCommand(alertEndpoints.sendAlert, (context, { body }) => sendAlert(context, body));
  router.addQuery(alertEndpoints.listSentAlerts, ({ store }, { query }) =>
    readPage(query, (filter) => store.alerts.listWithCounts(filter)),
  );
  router.addQuery(alertEndpoints.getSentAlert, (context, { params }) =>
    getSentAlert(context, params.id),
  );
  router.addCommand(alertEndpoints.markAlertsRead, async (context, { body }) => {
    await markAlertsRead(context, body.alertIds);
    return {};
  });
}
