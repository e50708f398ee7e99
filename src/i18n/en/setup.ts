export const setup = {
  title: 'Set up your school',
  progress: '{{doneCount}} of {{stepCount}} done',
  progressLabel: 'Setup progress',
  superadminOnly: 'Ask a superadmin to do this',
  importFile: 'Import from a CSV file',
  steps: {
    bus: { title: 'Add a bus', hint: 'Its number and route' },
    students: { title: 'Add students', hint: 'Who rides each bus' },
    cards: { title: 'Register cards', hint: 'Tap each new card once' },
    links: {
      title: 'Link cards to students',
      hint: 'One card for each student',
    },
    attendant: { title: 'Add an attendant', hint: 'Who scans on the bus' },
    assignment: {
      title: 'Assign a bus',
      hint: 'Then scanning can start',
    },
  },
} as const;
