import { CARD_UIDS } from '../dev/school';
import { openStudent, returnToScan } from './card-helpers';
import { AMARA, getResultCard, skipCooldown } from './scan-helpers';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function linkSpareCard(phone: Phone, fullName: string) {
  await openStudent(phone, fullName);
  await phone.pressButton('Link card');
  await phone.tapCard(CARD_UIDS.unlinked);
  await phone.pressButton('Link this card');
  await expect(phone.getButton('Unlink')).toBeVisible();
}

test('check 7: a card scans as its student only while it is linked', async ({
  phone,
}) => {
  await phone.signIn('admin');
  await linkSpareCard(phone, 'Daniel Kim');
  await expect(phone.getText(CARD_UIDS.unlinked)).toBeVisible();

  await returnToScan(phone);
  await phone.tapCard(CARD_UIDS.unlinked);
  await expect(getResultCard(phone)).toContainText(/Boarded.*Daniel Kim/);

  await openStudent(phone, 'Daniel Kim');
  await phone.pressButton('Unlink');
  await phone.pressButton('Unlink card');
  await expect(phone.getText('No card linked')).toBeVisible();

  await returnToScan(phone);
  await skipCooldown(phone);
  await phone.tapCard(CARD_UIDS.unlinked);
  await expect(getResultCard(phone)).toContainText(
    'Card not linked to a student',
  );
});

test('a link reaches the card cache of a second phone', async ({
  phone,
  createPhone,
}) => {
  const busPhone = await createPhone();
  const socketFrames: string[] = [];
  busPhone.page.on('websocket', socket =>
    socket.on('framereceived', frame => socketFrames.push(`${frame.payload}`)),
  );
  await busPhone.signIn('attendant');
  await busPhone.openTab('Scan');

  await phone.signIn('admin');
  await linkSpareCard(phone, 'Daniel Kim');

  await expect.poll(() => socketFrames.join()).toContain('card:changed');
  await expect
    .poll(() => busPhone.page.evaluate(() => localStorage.getItem('cardCache')))
    .toContain(CARD_UIDS.unlinked);
  await busPhone.setAirplaneMode(true);
  await busPhone.tapCard(CARD_UIDS.unlinked);
  await expect(getResultCard(busPhone)).toContainText('Daniel Kim');
});

test('after a replacement only the new card boards the student', async ({
  phone,
}) => {
  await phone.signIn('admin');
  await openStudent(phone, AMARA.fullName);
  await phone.pressButton('Replace lost card');
  await phone.tapCard(CARD_UIDS.unlinked);
  await phone.pressButton('Replace card');
  await expect(phone.getText('Card replaced')).toBeVisible();
  await expect(phone.getText(CARD_UIDS.unlinked)).toBeVisible();

  await returnToScan(phone);
  await phone.tapCard(AMARA.cardUid);
  await expect(getResultCard(phone)).toContainText(
    'This card was reported lost',
  );
  await phone.tapCard(CARD_UIDS.unlinked);
  await expect(getResultCard(phone)).toContainText(/Boarded.*Amara Okafor/);
});

test('without a spare, the lost card is only retired', async ({
  phone,
  api,
}) => {
  await phone.signIn('admin');
  await openStudent(phone, AMARA.fullName);
  await phone.pressButton('Replace lost card');
  await phone.pressButton('I have no spare card');
  await phone.pressButton('Report card lost');

  await expect(phone.getText('No card linked')).toBeVisible();
  const { items } = await api.get('/cards', { uid: AMARA.cardUid });
  expect(items).toMatchObject([{ status: 'retired' }]);
});

test('a registered card is stored unlinked, with its label', async ({
  phone,
  api,
}) => {
  await phone.signIn('superadmin');
  await phone.openMoreEntry('Register Card');
  await phone.tapCard(CARD_UIDS.unknown);
  await phone.getField('Label (optional)').fill('Blue 0143');
  await phone.pressButton('Save');

  await expect(phone.getText('Tap the next card')).toBeVisible();
  const { items } = await api.get('/cards', { uid: CARD_UIDS.unknown });
  expect(items).toMatchObject([{ status: 'unlinked', label: 'Blue 0143' }]);
});
