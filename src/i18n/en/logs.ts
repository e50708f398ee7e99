export const logs = {
  title: 'Debug logs',
  share: 'Share',
  clear: 'Clear',
  filterLabel: 'Filter events',
  filters: { all: 'All {{eventCount}}', errors: 'Errors' },
  kinds: { api: 'API', nfc: 'NFC' },
  levels: { info: 'Info', warn: 'Warn', error: 'Error' },
  emptyTitle: 'No events yet',
  emptyMessage:
    'Card reads and server requests appear here as you use the app.',
  noMatchTitle: 'No events match this filter',
  noMatchMessage: 'Choose All to see every event.',
  clearTitle: 'Clear the debug log?',
  clearMessage:
    'This removes every event from this phone. Your scans are not affected.',
  clearConfirm: 'Clear log',
  clearCancel: 'Keep log',
  cleared: 'Log cleared',
} as const;
