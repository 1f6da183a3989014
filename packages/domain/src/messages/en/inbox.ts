export const inbox = {
  pendingTitle: 'Waiting for your answer',
  emptyTitle: 'No pending assignments',
  emptyMessage: 'New assignments appear here as soon as they are sent.',
  upcomingTitle: 'Next matches',
  upcomingLink: 'See calendar',
  alertsTitle: 'Unread alerts',
  alertsLink: 'See all',
  placeholderTitle: 'Nothing selected',
  placeholderMessage: 'Choose a match to see its stadium and crew.',
};
