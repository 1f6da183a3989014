export const alerts = {
  title: 'Alerts',
  bell_zero: 'Alerts',
  bell_one: 'Alerts, {{count}} unread',
  bell_other: 'Alerts, {{count}} unread',
  unreadCount_zero: 'All read',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No alerts',
  emptyMessage: 'Messages from the referee department appear here.',
};
