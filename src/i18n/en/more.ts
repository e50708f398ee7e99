export const more = {
  sections: { school: 'School', newCards: 'New cards' },
  entries: {
    students: {
      title: 'Cards & Students',
      subtitle: 'Find a student, link or unlink a card',
    },
    buses: { title: 'Buses', subtitle: 'Today’s trips and attendants' },
    staff: { title: 'Staff', subtitle: 'Accounts and passwords' },
    registerCard: {
      title: 'Register Card',
      subtitle: 'Add one card by tapping it',
    },
    csvImport: { title: 'CSV Import', subtitle: 'Add many from a spreadsheet' },
    settings: { title: 'Settings', subtitle: 'Sound, theme and account' },
  },
  settings: {
    title: 'Settings',
    offline: 'Offline · some settings need internet',
    scanning: 'Scanning',
    account: 'Account',
    sound: 'Sound',
    darkTheme: 'Dark theme',
    version: 'TapAboard {{version}}',
  },
  busOverride: {
    title: 'Bus override',
    subtitle: 'For today, on this phone',
    off: 'Off',
    none: 'No override',
    assignedBus: 'Use your assigned bus {{number}}',
    noAssignedBus: 'You have no assigned bus today',
    applied: 'Using bus {{number}} today',
    removed: 'Bus override removed',
  },
  cooldown: {
    title: 'Cool-down',
    editableSubtitle: 'For every bus',
    readOnlySubtitle: 'Set by your admin',
    seconds: '{{seconds}} s',
    saved: 'Cool-down set to {{seconds}} s',
  },
  password: {
    title: 'Change password',
    explanation:
      'You stay signed in on this phone. Your other phones are signed out.',
    current: 'Current password',
    new: 'New password',
    hint: 'At least {{minLength}} characters',
    repeated: 'Repeat new password',
    mismatch: 'The two passwords do not match',
    save: 'Save password',
    changed: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You need an internet connection to sign in again.',
    unsentTitle_one: '{{count}} scan is not sent yet',
    unsentTitle_other: '{{count, number}} scans are not sent yet',
    unsentMessage_one:
      'Stay signed in and it is sent as soon as you have a connection.',
    unsentMessage_other:
      'Stay signed in and they are sent as soon as you have a connection.',
    failedMessage:
      'Stay signed in and open Unsent scans from the Dashboard to fix what the server refused.',
    discard_one: 'Discard {{count}} unsent scan',
    discard_other: 'Discard {{count, number}} unsent scans',
    stay: 'Stay signed in',
  },
} as const;
