export const exporting = {
  screen: {
    title: 'Export',
    kind: 'What to export',
    format: 'File type',
    exportTable: 'Export file',
    exportPdf: 'Export PDF',
    done: 'Export ready',
  },
  kinds: {
    appointments: {
      name: 'Appointments',
      description:
        'Each match with its crew and their answers. You can change the fixtures in the file and import it again.',
    },
    sheet: {
      name: 'Printable sheet',
      description:
        'A PDF of a round’s crews for clubs and notice boards. It has names and no contact details.',
    },
    referees: {
      name: 'Referee list',
      description:
        'Names, contact details, licence numbers and categories. You can change the file and import it again.',
    },
    matchCounts: {
      name: 'Matches per referee',
      description: 'Each referee’s completed matches by role, for the finance office.',
    },
  },
  formats: { xlsx: 'Excel', csv: 'CSV' },
  presets: {
    allDates: 'All dates',
    nextSevenDays: 'Next 7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
  },
  filters: {
    all: 'All',
    period: 'Period',
    firstDay: 'First day',
    lastDay: 'Last day',
    team: 'Team',
    roundExample: 'All, or one such as 12',
    accounts: 'Accounts',
    activeAccounts: 'Active only',
    allAccounts: 'Deactivated too',
  },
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
