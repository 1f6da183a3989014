export const eligibility = {
  clash: 'Clashes with another match on {{kickoff}}',
  draftClash: 'Clashes with a draft on {{kickoff}}',
  unavailable: 'Unavailable: {{period}}',
  duty: { referee: 'Does not serve as referee', assistant: 'Does not serve as assistant' },
  category: 'Category {{category}} is below the required {{minimum}}',
  noCategory: 'Has no category, and {{minimum}} is required',
  excludedTeam: 'Must not officiate {{team}}',
  excludedSide: {
    home: 'Must not officiate the home team',
    away: 'Must not officiate the away team',
  },
  warning: '{{name}}: {{problem}}',
};
