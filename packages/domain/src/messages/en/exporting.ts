export const exporting = {
  columns: {
    response: '{{role}}: response',
    account: 'Account',
    assistant: 'Assistant',
    total: 'Total',
  },
  accounts: { active: 'Active', inactive: 'Deactivated' },
  /** At most 31 characters, the limit of a workbook's sheet name. */
  sheetNames: {
    appointments: 'Appointments',
    referees: 'Referees',
    matchCounts: 'Matches per referee',
    template: 'Template',
  },
  matchCountsTitle: 'Completed matches per referee: {{period}} ({{timeZone}})',
  competitionMatchCountsTitle:
    'Completed matches per referee in {{competition}}: {{period}} ({{timeZone}})',
  periods: {
    between: '{{from}} to {{to}}',
    from: 'from {{from}}',
    until: 'until {{to}}',
    all: 'all dates',
  },
  sheet: {
    title: 'Appointments',
    subtitle: '{{association}} · Times are in {{timeZone}} · As of {{now}}',
    kickoff: 'Kick-off',
    match: 'Match',
    unconfirmed: '{{name}} *',
    unfilled: 'To be appointed',
    legend: '* Not yet accepted',
    page: 'Page {{page}} of {{pageCount}}',
    empty: 'There are no matches to list.',
  },
};
