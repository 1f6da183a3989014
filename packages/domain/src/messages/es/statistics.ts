import type { TranslatedCatalog } from '../en';

export const statistics: TranslatedCatalog['statistics'] = {
  total: 'Total de partidos',
  acceptanceRate: 'Tasa de aceptación',
  percentage: '{{value}}\u00a0%',
  answerCounts:
    'Aceptadas:\u00a0{{acceptedCount}} · Rechazadas:\u00a0{{declinedCount}} · Vencidas:\u00a0{{expiredCount}}',
  monthsTitle: 'Partidos por mes',
  monthsRange: '{{first}} – {{last}}',
  stadiumsTitle: 'Estadios más frecuentes',
  noStadiums: 'Tus estadios aparecerán aquí después de tu primer partido.',
};
