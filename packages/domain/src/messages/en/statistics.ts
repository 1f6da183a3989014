export const statistics = {
  total: 'All matches',
  acceptanceRate: 'Acceptance rate',
  percentage: '{{value}}%',
  answerCounts:
    'Accepted {{acceptedCount}} · Declined {{declinedCount}} · Expired {{expiredCount}}',
  monthsTitle: 'Matches per month',
  monthsRange: '{{first}} – {{last}}',
  stadiumsTitle: 'Most frequent stadiums',
  noStadiums: 'Your stadiums appear here after your first completed match.',
};
