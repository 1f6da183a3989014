export const account = {
  title: 'Account',
  language: {
    title: 'Language',
    device: 'Same as this device',
    mailLanguage: 'Language of your e-mails: {{language}}',
  },
  download: {
    title: 'Download my data',
    description: 'Everything that the department holds about you',
  },
  devices: {
    title: 'Signed-in devices',
    description: 'Sign out a lost or old device',
    unnamed: 'Unnamed device',
    current: 'This device',
    lastUsed: 'Last used {{date}}',
    signOut: 'Sign out {{name}}',
    empty: 'No device is signed in.',
  },
};
