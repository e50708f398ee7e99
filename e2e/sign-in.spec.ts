import { getLogin } from '../dev/school';
import { expect, test } from './support/fixtures';

test('a wrong password is refused', async ({ phone }) => {
  await phone.submitSignIn({
    ...getLogin('attendant'),
    password: 'wrong-password',
  });

  await expect(phone.getText('Email or password is incorrect')).toBeVisible();
});

test('a disabled account is refused', async ({ phone }) => {
  await phone.submitSignIn('disabledAttendant');

  await expect(phone.getText('Account disabled')).toBeVisible();
});

test('signing in needs a connection', async ({ phone }) => {
  await phone.openApp();
  await phone.setAirplaneMode(true);

  await phone.submitSignIn('attendant');

  await expect(
    phone.getText('No connection — sign-in needs internet'),
  ).toBeVisible();
});

test('the return key moves to the password and then submits', async ({
  phone,
  page,
}) => {
  const { email, password } = getLogin('attendant');
  await phone.openApp();

  await phone.getField('Email').fill(email);
  await page.keyboard.press('Enter');
  await expect(phone.getField('Password')).toBeFocused();
  await page.keyboard.type(`${password}\n`);

  await expect(phone.getTab('Dashboard')).toBeVisible();
});

test('a revoked session returns to Sign-in with the reason', async ({
  phone,
  createApiClient,
}) => {
  await phone.signIn('attendant');
  const otherSession = await createApiClient('attendant');

  await otherSession.post('/me/password', {
    currentPassword: getLogin('attendant').password,
    newPassword: 'a-new-password',
  });

  await expect(
    phone.getText('Your session has ended. Sign in again.'),
  ).toBeVisible();
});
