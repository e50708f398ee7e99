export const nfc = {
  holdCard: 'Hold a card to the back of the phone',
  turnOn: 'Turn on NFC',
  openSettings: 'Open settings',
  openSettingsFailed: 'Open your phone’s settings and turn on NFC.',
  startScanning: 'Start scanning',
  disabled: {
    title: 'The card reader is off',
    message: 'Scanning starts as soon as NFC is on',
  },
  paused: { title: 'Scanning is paused' },
  unsupported: {
    title: 'This device cannot read NFC cards',
    message: 'Use a phone with NFC for this step',
  },
} as const;
