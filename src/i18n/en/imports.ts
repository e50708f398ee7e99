import type { ApiSchemas } from '../../services/api/api-types';

const reasons = {
  repeated_in_file: 'Repeats an earlier row, which is the one used',
  too_many_values:
    'This row has more values than the header. Put quotes around any value with a comma.',
  uid_missing: 'The UID is empty. Fill it in or remove the row.',
  uid_scientific_notation:
    'The spreadsheet changed this UID into a number. Format the column as text and paste it again.',
  uid_not_hex: 'Use only 0–9 and A–F',
  uid_odd_length:
    'A digit is missing, often a leading zero. Format the column as text and paste it again.',
  uid_decimal: 'This is a decimal number. Use Check with a card to convert it.',
  uid_not_decimal:
    'The checked card is listed in decimal, but this one is not. Import it from a separate file.',
  uid_wrong_length:
    'This is too short or too long for a UID. Compare it with the vendor’s list.',
  uid_random:
    'This card changes its UID on every tap. Use a card with a fixed UID.',
  card_already_registered: 'Card already registered',
  label_too_long: 'Shorten the label to 100 characters',
  student_not_found:
    'No student has this roster number. Correct student_ref or leave it empty.',
  student_inactive:
    'This student is inactive. Reactivate them or leave student_ref empty.',
  student_has_card:
    'This student already has a card. Unlink it or leave student_ref empty.',
  roster_ref_missing: 'Fill in the roster number',
  roster_ref_too_long: 'Shorten the roster number to 40 characters',
  roster_ref_altered:
    'The spreadsheet seems to have changed this roster number, such as by dropping zeros. Format the column as text and enter it again.',
  full_name_missing: 'Fill in the student’s name',
  full_name_too_long: 'Shorten the name to 120 characters',
  bus_missing: 'Fill in the bus number',
  bus_too_long: 'Shorten the bus number to 20 characters',
  bus_inactive:
    'This bus is out of service. Put it back in service or name another.',
  route_name_too_long: 'Shorten the route name to 100 characters',
} as const satisfies Record<ApiSchemas['ImportReasonCode'], string>;

export const imports = {
  title: 'CSV Import',
  kindTabs: 'What to import',
  kinds: { cards: 'Cards', students: 'Students' },
  start: {
    cards: 'Register a batch of cards',
    students: 'Add or update students',
    hint: 'Up to 5,000 rows and 1 MB. You see a preview before anything is saved.',
    header: 'First row of the file',
    chooseFile: 'Choose a CSV file',
  },
  columns: {
    uid: 'The card’s UID, from the vendor’s list',
    label: 'Optional. What is printed on the card',
    student_ref: 'Optional. Roster number of the student to link',
    roster_ref: 'Roster number. A known one updates that student',
    full_name: 'The name that attendants see',
    bus: 'Bus number. An unknown one adds that bus',
    route_name: 'Optional. The route of a new bus',
  },
  file: {
    rowCount_one: '{{count}} row',
    rowCount_other: '{{count, number}} rows',
    kilobytes: '{{size, number}} KB',
    megabytes: '{{size, number}} MB',
    change: 'Change',
    changeLabel: 'Change file',
    startOver: 'Start over',
    openFailed:
      'Could not open that file. Save it to this phone and try again.',
    refused: 'This file cannot be imported',
    checkFailed: 'Could not check this file',
  },
  fileErrors: {
    payload_too_large:
      'This file is larger than 1 MB. Save it as CSV, and split it if it is still too large.',
    column_missing:
      'The header row lacks: {{columns}}. Name the columns {{header}} and save the file again.',
    column_repeated:
      'The header row repeats: {{columns}}. Keep one column of each name and save the file again.',
    quote_unbalanced:
      'A quotation mark in row {{rowNumber}} is never closed. Remove it and save the file again.',
    row_student_unidentified:
      'Row {{rowNumber}} has no usable roster number, so it is unclear who is missing. Fix that row to deactivate students.',
    sample_not_in_file:
      'That card is not in this file. Try another from the batch, or check that this is the right file.',
  },
  upload: {
    label: 'Upload',
    sending: 'Uploading… {{percent}}%',
    checking: 'Checking the rows…',
    importing: 'Importing…',
    offline: 'Offline · importing needs internet',
  },
  groupTabs: 'Rows',
  groups: {
    valid: 'Valid',
    invalid: 'Invalid',
    duplicate: 'Duplicates',
    created: 'New',
    updated: 'Changed',
    unchanged: 'Unchanged',
    deactivated: 'Leaving',
  },
  emptyGroup: 'Nothing in this group',
  rows: {
    number: 'Row {{rowNumber}}',
    emptyValue: '(empty)',
    linksTo: 'For {{student}}',
    moves: 'Moves from bus {{previousBus}}',
    renamed: 'Was {{previousFullName}}',
    reactivated: 'Reactivated',
    notInFile: 'Not in this file',
  },
  reasons,
  sample: {
    action: 'Check with a card',
    hint: 'Tap any card from this batch to be sure the file matches it',
    prompt: 'Tap a card from this batch',
    matched: 'The file matches the card',
    formats: {
      hex: 'Its UIDs need no conversion',
      reversed_hex: 'Its UIDs were converted from reversed hex',
      decimal: 'Its UIDs were converted from decimal',
      reversed_decimal: 'Its UIDs were converted from reversed decimal',
    },
  },
  newBuses_one: '{{count}} new bus: {{numbers}}',
  newBuses_other: '{{count, number}} new buses: {{numbers}}',
  deactivation: {
    switch: 'Deactivate missing students',
    hint: 'For a new school year, when the file lists everyone',
    count_zero: 'Every active student is in this file',
    count_one: '{{count}} student is not in this file',
    count_other: '{{count, number}} students are not in this file',
    title_one: 'Deactivate {{count}} student?',
    title_other: 'Deactivate {{count, number}} students?',
    message:
      'Everyone who is not in this file leaves their roster today, and their cards stop working. Earlier attendance does not change.',
    confirm: 'Import and deactivate',
    cancel: 'Back to the preview',
  },
  submit: {
    cards_one: 'Import {{count}} card',
    cards_other: 'Import {{count, number}} cards',
    students_one: 'Import {{count}} change',
    students_other: 'Import {{count, number}} changes',
    nothing: 'Nothing to import',
  },
  lostImport: {
    unknown:
      'No answer from the server. The import may have finished, so check before you import again.',
    notApplied: 'These rows are not saved yet. It is safe to import again.',
    check: 'Check the import',
  },
  share: {
    action: 'Share skipped rows',
    hint: 'A CSV file with each reason, to fix and import again',
  },
  result: {
    title: 'Import finished',
    created: 'Created',
    updated: 'Changed',
    skipped: 'Skipped',
    deactivated_one: '{{count}} student deactivated',
    deactivated_other: '{{count, number}} students deactivated',
    importAnother: 'Import another file',
  },
} as const;
