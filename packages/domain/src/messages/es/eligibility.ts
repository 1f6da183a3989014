import type { TranslatedCatalog } from '../en';

export const eligibility: TranslatedCatalog['eligibility'] = {
  clash: 'Coincide con otro partido el {{kickoff}}',
  draftClash: 'Coincide con un borrador el {{kickoff}}',
  unavailable: 'No disponible: {{period}}',
  duty: { referee: 'No actúa como árbitro', assistant: 'No actúa como asistente' },
  category: 'Su categoría es {{category}} y se exige {{minimum}}',
  noCategory: 'No tiene categoría y se exige {{minimum}}',
  excludedTeam: 'No puede arbitrar a {{team}}',
  excludedSide: {
    home: 'No puede arbitrar al equipo local',
    away: 'No puede arbitrar al equipo visitante',
  },
  warning: '{{name}}: {{problem}}',
};
