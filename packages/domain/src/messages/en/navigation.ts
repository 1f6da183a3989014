export const navigation = {
  tabs: {
    inbox: 'Inbox',
    calendar: 'Calendar',
    history: 'History',
    statistics: 'Statistics',
    matches: 'Matches',
    referees: 'Referees',
    catalog: 'Catalog',
    profile: 'Profile',
  },
  shortcuts: { board: 'Round board', fairness: 'Fairness', sentAlerts: 'Alerts' },
  create: 'Create',
  menuTitle: 'What would you like to do?',
  menu: {
    newMatch: { label: 'New match', description: 'Add one fixture, then its crew' },
    appointRound: { label: 'Appoint a round', description: 'Propose, adjust and send many crews' },
    registerReferee: { label: 'Register referee', description: 'They get an invitation by e-mail' },
    sendAlert: { label: 'Send alert', description: 'To all referees or to one category' },
    importFile: { label: 'Import', description: 'Fixtures, referees, stadiums or teams' },
    exportFile: { label: 'Export', description: 'Appointments, referees or totals for fees' },
  },
  notFound: {
    title: 'There is nothing here',
    message: 'The link may be incomplete or out of date.',
    action: 'Go to the start',
  },
  crash: {
    title: 'This screen could not be shown',
    message: 'Everything that you saved is safe.',
  },
};
