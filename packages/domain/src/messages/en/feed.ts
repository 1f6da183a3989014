export const feed = {
  calendarName: '{{association}} appointments',
  summary: '{{fixture}} ({{role}})',
};
