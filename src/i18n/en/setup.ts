export const setup = {
  title: 'Set up your school',
  progress: '{{doneCount}} of {{stepCount}} done',
  progressLabel: 'Setup progress',
  superadminOnly: 'Ask a superadmin to do this',
  importFile: 'Import from a CSV file',
  steps: {
    bus: { title: 'Add a bus', hint: 'Its number and route' },
    students: { title: 'Add students', hint: 'Who rides each bus' },
    cards: { title: 'Register cards', hint: 'Tap each new card on this phone' },
    links: {
      title: 'Link cards to students',
      hint: 'Open a student, then tap their card',
    },
    attendant: { title: 'Add an attendant', hint: 'Who scans on the bus' },
    assignment: {
      title: 'Assign a bus',
      hint: 'The attendant can then start scanning',
    },
  },
  staleData: {
    offline: 'Offline. This may be out of date.',
    refreshFailed: 'Could not refresh. This may be out of date.',
  },
} as const;
