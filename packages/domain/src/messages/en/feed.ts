export const feed = {
  calendarName: 'Centrespot matches',
  summary: '{{fixture}} ({{role}})',
};
