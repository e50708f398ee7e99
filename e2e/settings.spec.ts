import { getLogin } from '../dev/school';
import { expect, test } from './support/fixtures';
import type { Login, Phone } from './support/phone';

const NEW_PASSWORD = 'a-new-password';

async function openSettings(phone: Phone, login: Login) {
  await phone.signIn(login);
  await phone.openMoreEntry('Settings');
}

async function submitPasswordChange(phone: Phone, currentPassword: string) {
  await phone.pressButton('Change password');
  await phone.getField('Current password').fill(currentPassword);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getField('Repeat new password').fill(NEW_PASSWORD);
  await phone.pressButton('Save password');
}

test("an attendant's More has no card entries", async ({ phone }) => {
  await phone.signIn('attendant');

  await phone.openTab('More');

  await expect(phone.getButton('Settings')).toBeVisible();
  await expect(
    phone.getText(/Cards & Students|Register Card|CSV Import/),
  ).toHaveCount(0);
});

test("an admin's cool-down reaches an attendant's phone", async ({
  phone,
  createPhone,
}) => {
  const adminPhone = await createPhone();
  await openSettings(phone, 'attendant');
  await openSettings(adminPhone, 'admin');

  await adminPhone.pressButton('Increase Cool-down');

  await expect(phone.getText('4 s')).toBeVisible();
});

test('the theme switch recolors the screen', async ({ phone, page }) => {
  await openSettings(phone, 'attendant');

  await page.getByRole('switch', { name: 'Dark theme', checked: true }).click();

  await expect(phone.getText('Sound')).toHaveCSS('color', 'rgb(11, 13, 11)');
});

test('a changed password signs in after a sign-out', async ({
  phone,
  page,
}) => {
  const { email, password } = getLogin('attendant');
  await openSettings(phone, 'attendant');
  await submitPasswordChange(phone, password);
  await phone.pressButton('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await phone.submitSignIn({ email, password: NEW_PASSWORD });

  await expect(phone.getTab('Dashboard')).toBeVisible();
});

test('a wrong current password is shown in the form', async ({ phone }) => {
  await openSettings(phone, 'attendant');

  await submitPasswordChange(phone, 'wrong-password');

  await expect(
    phone.getText('Your current password is incorrect'),
  ).toBeVisible();
});
