export const history = {
  roleGroups: { main: 'Main referee', assistant: 'Assistant', fourth: 'Fourth official' },
  filters: {
    role: 'Role',
    allRoles: 'All roles',
    competition: 'Competition',
    allCompetitions: 'All competitions',
    year: 'Year',
    allYears: 'All years',
    clear: 'Clear filters',
  },
  emptyTitle: 'No history yet',
  emptyMessage: 'Matches appear here once they are over, or when an assignment ends early.',
  noResultsTitle: 'Nothing matches these filters',
  noResultsMessage: 'Try another role, competition or year.',
};
