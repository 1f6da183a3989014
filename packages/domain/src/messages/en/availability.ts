export const availability = {
  period: {
    range: '{{first}} – {{last}}',
    openRange: 'From {{first}}',
    weekly: 'Every {{weekdays}}',
    hours: '{{startTime}}–{{endTime}}',
    daysAndHours: '{{days}}, {{hours}}',
  },
};
