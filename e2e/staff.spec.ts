import { getLogin } from '../dev/school';
import { expect, test } from './support/fixtures';

async function openAccount(phone, displayName, login = 'admin') {
  await phone.signIn(login);
  await phone.openMoreEntry('Staff');
  await phone.pressButton(new RegExp(displayName));
}

test('disabling an account signs its phone out and closes its socket', async ({
  phone,
  createPhone,
}) => {
  const attendantPhone = await createPhone();
  const sockets = [];
  attendantPhone.page.on('websocket', socket => sockets.push(socket));
  const countOpenSockets = () =>
    sockets.filter(socket => !socket.isClosed()).length;
  await attendantPhone.signIn('attendant');
  await expect.poll(countOpenSockets).toBe(1);

  await openAccount(phone, 'Dana Reyes');
  await phone.pressButton(/^Disable account/);
  await phone.pressButton('Disable');

  await expect(attendantPhone.getText('Account disabled')).toBeVisible();
  await expect(attendantPhone.getButton('Sign in')).toBeVisible();
  await expect.poll(countOpenSockets).toBe(0);
});

test('an enabled account signs in again', async ({ phone, createPhone }) => {
  await openAccount(phone, 'Victor Hale');
  await phone.pressButton(/^Enable account/);
  await phone.pressButton('Enable');
  await expect(phone.getButton(/^Disable account/)).toBeVisible();

  const attendantPhone = await createPhone();
  await attendantPhone.submitSignIn('disabledAttendant');

  await expect(attendantPhone.getText('Hello, Victor')).toBeVisible();
});

test('a reset password signs the attendant in', async ({
  phone,
  createPhone,
}) => {
  const password = 'lantern orchard 42';
  await openAccount(phone, 'Dana Reyes');
  await phone.pressButton(/^Reset password/);
  await phone.getField('New password').fill(password);
  await phone.pressButton('Set new password');
  await expect(phone.getText('Password reset for Dana Reyes')).toBeVisible();

  const attendantPhone = await createPhone();
  await attendantPhone.submitSignIn({ ...getLogin('attendant'), password });

  await expect(attendantPhone.getText('Hello, Dana')).toBeVisible();
});

test('demoting an admin closes the admin screen on their phone', async ({
  phone,
  createPhone,
}) => {
  const adminPhone = await createPhone();
  await openAccount(adminPhone, 'Dana Reyes');

  await openAccount(phone, 'Ruth Adler', 'superadmin');
  await phone.pressButton('Edit account');
  await phone.pressButton('Role: Admin');
  await phone.selectOption(/^Attendant/);
  await phone.pressButton('Save');

  await expect(adminPhone.getButton(/^Settings/)).toBeVisible();
  await expect(adminPhone.getButton(/^Staff/)).toBeHidden();
});
