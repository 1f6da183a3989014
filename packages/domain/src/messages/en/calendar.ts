export const calendar = {
  views: { month: 'Month', week: 'Week', day: 'Day' },
  previous: { month: 'Previous month', week: 'Previous week', day: 'Previous day' },
  next: { month: 'Next month', week: 'Next week', day: 'Next day' },
  weekTitle: '{{first}} – {{last}}',
  today: 'Today',
  availability: 'Availability',
  matchCount_zero: 'No matches',
  matchCount_one: '{{count}} match',
  matchCount_other: '{{count}} matches',
  emptyDay: 'No matches on this day. Those that you accept appear here.',
};
