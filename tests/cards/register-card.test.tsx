import { screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/server-transport';
import { createCard, enterText } from '../students/student-support';
import { openMoreEntry, pressButton } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import { respondWithError, withholdResponse } from '../support/test-server';

const FIRST_UID = '04E5772B106A80';
const SECOND_UID = '04E5772B106B80';
const LABEL_FIELD = 'Label (optional)';

async function openRegistration() {
  const phone = await openMoreEntry('Register Card');
  phone.server.overrideRoute('POST /cards', ({ body }) => ({
    status: 201,
    body: createCard(body.uid, body),
  }));
  return phone;
}

async function saveCard(phone, uid, label = 'Blue 0143') {
  await phone.tapCard(uid);
  await enterText(LABEL_FIELD, label);
  await pressButton('Save');
}

test('Save is disabled until a card is read', async () => {
  await openRegistration();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the reader stops once the UID is filled in', async () => {
  const phone = await openRegistration();
  await phone.tapCard(FIRST_UID);

  expect(screen.getByText(FIRST_UID)).toBeOnTheScreen();
  expect(phone.device.nfcReader.isReading).toBe(false);
});

test('the next card follows a save, without the previous label', async () => {
  const phone = await openRegistration();
  await saveCard(phone, FIRST_UID);
  await phone.tapCard(SECOND_UID);
  await pressButton('Save');

  expect(phone.server.getRequestBodies('POST /cards')).toEqual([
    { uid: FIRST_UID, label: 'Blue 0143' },
    { uid: SECOND_UID, label: null },
  ]);
});

test('a saved card is listed as just registered', async () => {
  const phone = await openRegistration();
  await saveCard(phone, FIRST_UID);

  expect(screen.getByText('Just registered')).toBeOnTheScreen();
  expect(screen.getByText('Blue 0143')).toBeOnTheScreen();
});

test('a saved card that stays on the reader is ignored', async () => {
  const phone = await openRegistration();
  await saveCard(phone, FIRST_UID);
  for (let readCount = 0; readCount < 20; readCount += 1) {
    await advanceTime(1000);
    await phone.tapCard(FIRST_UID);
  }

  expect(screen.getByText('Tap the next card')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a saved card that is tapped again later is read', async () => {
  const phone = await openRegistration();
  await saveCard(phone, FIRST_UID);
  await advanceTime(10_000);
  await phone.tapCard(FIRST_UID);

  expect(screen.getByText('Card read')).toBeOnTheScreen();
});

test('a different card can be read before saving', async () => {
  const phone = await openRegistration();
  await phone.tapCard(FIRST_UID);
  await pressButton('Read a different card');
  await phone.tapCard(SECOND_UID);

  expect(screen.getByText(SECOND_UID)).toBeOnTheScreen();
});

test.each([
  [409, 'card_already_registered', /^Card already registered$/],
  [422, 'uid_random', /changes its UID on every tap/],
])(
  '%i %s stays visible while the card is on the reader',
  async (status, code, expectedText) => {
    const phone = await openRegistration();
    phone.server.overrideRoute('POST /cards', respondWithError(status, code));
    await saveCard(phone, FIRST_UID);
    await phone.tapCard(FIRST_UID);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the next card clears a refusal', async () => {
  const phone = await openRegistration();
  phone.server.overrideRoute(
    'POST /cards',
    respondWithError(409, 'card_already_registered'),
  );
  await saveCard(phone, FIRST_UID);
  await phone.tapCard(SECOND_UID);

  expect(screen.queryByText('Card already registered')).toBeNull();
});

test('a save that failed offline can be repeated without another tap', async () => {
  const phone = await openRegistration();
  await phone.setOnline(false);
  await saveCard(phone, FIRST_UID);
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  await phone.setOnline(true);
  await pressButton('Save');

  expect(phone.server.getRequestBodies('POST /cards')).toEqual([
    { uid: FIRST_UID, label: 'Blue 0143' },
  ]);
});

test('leaving with a card that is read but not saved asks first', async () => {
  const phone = await openRegistration();
  await phone.tapCard(FIRST_UID);
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a save that fails after the screen was closed is reported', async () => {
  const phone = await openRegistration();
  phone.server.overrideRoute('POST /cards', withholdResponse);
  await saveCard(phone, FIRST_UID);
  await pressButton('Back');
  await pressButton('Leave');
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

test.each([
  ['disabled', 'Turn on NFC'],
  ['paused', 'Start scanning'],
  ['unsupported', 'This device cannot read NFC cards'],
])('a reader that is %s shows "%s"', async (status, expectedText) => {
  const phone = await openRegistration();
  await phone.setNfcStatus(status);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
