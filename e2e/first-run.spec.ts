import { getResultCard } from './scan-helpers';
import { expect, test } from './support/fixtures';

const SUPERADMIN = { email: 'head@example.org', password: 'first account 1' };
const ATTENDANT = { email: 'ines@example.org', password: 'second account 2' };
const CARD_UID = '04B1C2D3E4F580';

test.use({ databaseTemplate: 'empty' });

async function saveForm(phone, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await phone.getField(label).fill(value);
  }
  await phone.pressButton('Save');
}

async function setSelectField(phone, fieldName, optionName) {
  await phone.pressButton(fieldName);
  await phone.selectOption(optionName);
}

test('a school goes from an empty database to a green scan', async ({
  phone,
  createPhone,
  runCli,
}) => {
  const options = ['--email', SUPERADMIN.email, '--name', 'Pat Quinn'];
  runCli(
    ['create-superadmin', ...options, '--password-stdin'],
    SUPERADMIN.password,
  );
  await phone.signIn(SUPERADMIN);

  await test.step('add a bus', async () => {
    await phone.pressButton(/^Add a bus/);
    await saveForm(phone, { 'Bus number': '5' });
    await expect(phone.getText('1 of 6 done')).toBeVisible();
  });

  await test.step('add a student', async () => {
    await phone.pressButton(/^Add students/);
    await setSelectField(phone, /^Bus:/, /Bus 5/);
    await saveForm(phone, { 'Full name': 'Ada Park', 'Roster number': 'R-1' });
    await expect(phone.getButton('Link card')).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('register a card', async () => {
    await phone.pressButton(/^Register cards/);
    await phone.tapCard(CARD_UID);
    await phone.pressButton('Save');
    await expect(phone.getText('Just registered')).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('link the card', async () => {
    await phone.pressButton(/^Link cards to students/);
    await phone.pressButton(/Ada Park/);
    await phone.pressButton('Link card');
    await phone.tapCard(CARD_UID);
    await phone.pressButton('Link this card');
    await expect(phone.getButton('Unlink')).toBeVisible();
    await phone.pressButton('Back');
    await phone.pressButton('Back');
  });

  await test.step('add an attendant', async () => {
    await phone.pressButton(/^Add an attendant/);
    await saveForm(phone, {
      'Full name': 'Ines Duarte',
      Email: ATTENDANT.email,
      Password: ATTENDANT.password,
    });
    await expect(phone.getText('5 of 6 done')).toBeVisible();
  });

  await test.step('assign the bus', async () => {
    await phone.pressButton(/^Assign a bus/);
    await setSelectField(phone, /^Attendant:/, /Ines Duarte/);
    await setSelectField(phone, /^Bus:/, /Bus 5/);
    await phone.pressButton('Assign');
    await expect(phone.getButton('Choose a bus')).toBeVisible();
    await expect(phone.getText('Set up your school')).toBeHidden();
  });

  const attendantPhone = await createPhone();
  await attendantPhone.signIn(ATTENDANT);
  await attendantPhone.openTab('Scan');
  await attendantPhone.tapCard(CARD_UID);

  const result = getResultCard(attendantPhone);
  await expect(result).toContainText('Boarded');
  await expect(result).toContainText('Ada Park');
});
