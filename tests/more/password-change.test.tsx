import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import { openSettings } from './open-settings';

const PASSWORD_ROUTE = 'POST /me/password';
const NEW_PASSWORD = 'a-new-password';

async function fillForm({
  newPassword = NEW_PASSWORD,
  repeatedPassword = newPassword,
} = {}) {
  const phone = await openSettings();
  await pressButton('Change password');
  fireEvent.changeText(
    screen.getByLabelText('Current password'),
    'old-password',
  );
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  fireEvent.changeText(
    screen.getByLabelText('Repeat new password'),
    repeatedPassword,
  );
  await advanceTime();
  return phone;
}

test('a saved password returns to Settings with a toast', async () => {
  const phone = await fillForm();
  phone.server.overrideRoute(PASSWORD_ROUTE, () => ({ status: 204, body: '' }));

  await pressButton('Save password');

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test.each([
  [/at least 10/, { newPassword: 'short' }],
  [/too long/, { newPassword: 'é'.repeat(37) }],
  [/do not match/, { repeatedPassword: 'another-password' }],
])('shows %s without a request', async (expectedText, values) => {
  const phone = await fillForm(values);

  await pressButton('Save password');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  expect(phone.server.getRequests(PASSWORD_ROUTE)).toEqual([]);
});

test('"Keep editing" keeps the typed text', async () => {
  await fillForm();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    NEW_PASSWORD,
  );
});

test('"Discard changes" leaves the form', async () => {
  await fillForm();
  await pressButton('Back');

  await pressButton('Discard changes');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
