export const mail = {
  subject: '{{label}}: {{title}}',
  batchSubject_one: '{{label}}: {{title}} (and {{count}} more update)',
  batchSubject_other: '{{label}}: {{title}} (and {{count}} more updates)',
  zonedTime: '{{time}} ({{timeZone}})',
  kinds: {
    offer: {
      label: 'New assignment',
      body: 'You have been offered this match. Please accept or decline it before the deadline.',
    },
    nudge: {
      label: 'Answer needed',
      body: 'You have not answered yet. This offer expires at its deadline.',
    },
    confirmation: {
      label: 'Assignment confirmed',
      body: 'You have accepted this match. Here are its current details.',
    },
    reminder: { label: 'Match reminder', body: 'Your match is coming up. Have a good game.' },
    kickoff_changed: {
      label: 'Kick-off time changed',
      body: 'This match has a new kick-off. Please open it, so that the department knows you have seen the change.',
    },
    details_changed: {
      label: 'Match details changed',
      body: 'The details of this match have changed. Please open it, so that the department knows you have seen them.',
    },
    withdrawn: {
      label: 'Assignment withdrawn',
      body: 'The department has withdrawn this assignment. You are no longer expected in this role.',
    },
    released: {
      label: 'Release granted',
      body: 'You have been released from this match, as you asked.',
    },
    release_refused: {
      label: 'Release refused',
      body: 'The department could not release you. You are still appointed to this match.',
    },
    cancelled: {
      label: 'Match cancelled',
      body: 'This match has been cancelled, and your assignment is withdrawn.',
    },
    postponed: {
      label: 'Match postponed',
      body: 'This match has been postponed, and your assignment is withdrawn. You will get a new offer if you are appointed for the new date.',
    },
    corrected: {
      label: 'Crew corrected',
      body: 'The record now shows that you officiated this match in this role.',
    },
    corrected_off_crew: {
      label: 'Crew corrected',
      body: 'The record now shows that you did not officiate this match in this role.',
    },
    declined: {
      label: 'Offer declined',
      body: '{{refereeName}} declined your offer. The role is open again.',
    },
    expired: {
      label: 'Offer expired',
      body: '{{refereeName}} did not answer your offer in time. The role is open again.',
    },
    release_requested: {
      label: 'Release requested',
      body: '{{refereeName}} asks to be released, and stays appointed until you replace them or refuse.',
    },
  },
  details: {
    kickoff: 'Kick-off',
    role: 'Role',
    stadium: 'Stadium',
    competition: 'Competition',
    crew: 'With',
    crewmate: '{{name}} ({{role}})',
    notes: 'Notes',
    respondBy: 'Answer by',
    reason: 'Reason',
    previously: 'Previously: {{value}}',
  },
  links: {
    respond: 'Accept or decline',
    assignment: 'Open the assignment',
    match: 'Open the match',
    alerts: 'Open your alerts',
    signIn: 'Open Centrespot',
  },
  alert: { label: 'Alert' },
  invitation: {
    label: 'Invitation',
    title: 'Welcome to Centrespot, {{name}}',
    body: {
      referee:
        '{{association}} sends you its match appointments through Centrespot. You need no password: we mail you a code when you sign in.',
      assigner:
        '{{association}} has made you an assigner, so you can appoint referees to its matches. You need no password: we mail you a code when you sign in.',
      admin:
        '{{association}} has made you an admin, so you can manage its appointments and accounts. You need no password: we mail you a code when you sign in.',
    },
    address: 'Sign in as',
  },
  code: {
    label: 'One-time code',
    body: 'Enter this code in the app. It works once, for {{minutes}} minutes.',
    sign_in: {
      subject: 'Your Centrespot sign-in code',
      title: 'Sign in to Centrespot',
      footer:
        'If you did not ask to sign in, you can ignore this e-mail. Never share the code: the department will not ask for it.',
    },
    email_change: {
      subject: 'Confirm your new address for Centrespot',
      title: 'Confirm your new e-mail address',
      footer: 'If you did not ask to use this address, ignore this e-mail and nothing will change.',
    },
  },
  test: {
    subject: 'Centrespot test e-mail',
    label: 'Test',
    title: 'Centrespot can send e-mail',
    body: 'Check that this did not land in the spam folder, and that the link opens the sign-in screen.',
  },
  footer: {
    sender: 'Sent to {{name}} by the referee department of {{association}}.',
    noReply: 'A reply to this e-mail does not accept or decline a match.',
  },
};
