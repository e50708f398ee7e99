import type { FailureCode } from '../../services/scans/scan-records';
import type { SaveErrorCode } from '../../services/scans/scan-result';

export const errors = {
  no_response: 'No connection. Check your signal and try again.',
  invalid_response:
    'The school’s server did not answer. If you are on Wi-Fi, it may need a sign-in.',
  session_ended: 'You were signed out.',
  storage_failed: 'Could not save this on the phone. Free up some storage.',
  queue_full: 'This phone cannot hold more unsent scans. Connect to send them.',

  validation_error: 'Some of these details are not valid.',
  not_found: 'The server does not support this. Ask your admin to update it.',
  method_not_allowed:
    'The server does not support this. Ask your admin to update it.',
  payload_too_large: 'This is too large to upload. The limit is 1 MB.',
  service_unavailable: 'The server is busy. Try again in a moment.',
  internal_error: 'Something went wrong on the server. Try again.',

  forbidden: 'Your account is not allowed to do this.',
  invalid_token: 'Your session has ended. Sign in again.',
  invalid_credentials: 'Email or password is incorrect',
  account_disabled: 'Account disabled',
  too_many_attempts: 'Too many attempts. Try again in 15 minutes.',
  wrong_password: 'Your current password is incorrect',

  unknown_card: 'Card not linked to a student',
  bus_not_assigned:
    'You are not assigned to this bus on that day. Ask your admin.',
  staff_id_not_allowed:
    'Someone else made this on this phone. Retry sends it under your name.',
  scan_id_conflict: 'This scan is already recorded for another bus',
  trip_completion_id_conflict: 'This is already recorded for another trip',
  service_date_in_future: 'The date on this phone is wrong',
  date_range_invalid: 'Choose a range of 92 days or fewer.',

  scan_not_found: 'The server has no record of this scan',
  bus_not_found: 'This bus could not be found',
  student_not_found: 'This student could not be found',
  staff_not_found: 'This account could not be found',
  assignment_not_found: 'This assignment could not be found',
  card_not_found: 'Card not registered',

  card_already_linked: 'Card already linked to another student',
  student_has_card: 'This student already has a card',
  card_retired: 'This card was reported lost',
  card_already_registered: 'Card already registered',
  card_not_linked: 'Card not linked to a student',
  uid_invalid: 'This is not a card UID',
  uid_random:
    'This card changes its UID on every tap, so it cannot identify a student. Use a card with a fixed UID.',

  student_inactive: 'This student is no longer on a roster',
  bus_inactive: 'This bus is out of service',
  staff_inactive: 'This account is disabled',
  bus_has_students: 'Move this bus’s students to another bus first.',
  start_date_changes_history:
    'That date would change attendance that is already recorded. Choose a later one.',
  roster_ref_taken: 'Another student has this roster number',
  bus_number_taken: 'Another bus has this number',
  email_taken: 'Another account uses this email',
  last_superadmin: 'The school needs at least one active superadmin.',

  file_empty:
    'This file has no rows. Add them under the header and save it again.',
  file_is_workbook:
    'This is a spreadsheet workbook. Open it, choose Save As, and pick CSV.',
  file_unreadable: 'This file is not CSV text. Save it again as CSV.',
  quote_unbalanced:
    'A quotation mark in this file is never closed. Remove it and save the file again.',
  column_missing: 'The header row lacks a required column.',
  column_repeated: 'The header row has the same column twice. Remove one.',
  too_many_rows:
    'This file has more than 5,000 rows. Split it into smaller files.',
  sample_not_in_file: 'That card is not in this file.',
  row_student_unidentified:
    'A row has no usable roster number, so missing students cannot be found. Fix that row first.',
} as const satisfies Record<FailureCode | SaveErrorCode, string>;
