import { fireEvent, screen } from '@testing-library/react-native';
import { getLogin } from '../../dev/school';
import { pressButton, renderApp } from '../support/render-app';
import { createPhoneWithQueue } from '../support/scan-helpers';
import { advanceTime } from '../support/test-clock';
import { withholdResponse } from '../support/test-server';

const SIGN_IN_ROUTE = 'POST /auth/sign-in';
const ATTENDANT = getLogin('attendant');

async function submitCredentials({ email, password } = ATTENDANT) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

test('signs in with an email that the keyboard padded with a space', async () => {
  await renderApp({ login: null });

  await submitCredentials({ ...ATTENDANT, email: `${ATTENDANT.email} ` });

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('an empty password is refused without a request', async () => {
  const phone = await renderApp({ login: null });

  await submitCredentials({ ...ATTENDANT, password: '' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your password');
  expect(phone.server.getRequests(SIGN_IN_ROUTE)).toEqual([]);
});

test('keeps the input after an error', async () => {
  await renderApp({ login: null });

  await submitCredentials({ ...ATTENDANT, password: 'wrong-password' });

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ATTENDANT.email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'wrong-password',
  );
});

test('the return key sends no second request while one is pending', async () => {
  const phone = await renderApp({ login: null });
  phone.server.overrideRoute(SIGN_IN_ROUTE, withholdResponse);
  await submitCredentials();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime();

  expect(phone.server.getRequests(SIGN_IN_ROUTE)).toHaveLength(1);
});

test.each([
  [
    /^Too many attempts/,
    429,
    { code: 'too_many_attempts', message: 'Rate limited' },
  ],
  [/on Wi-Fi/, 200, '<html>Captive portal</html>'],
])(
  'shows %s for a response with status %d',
  async (expectedText, status, body) => {
    const phone = await renderApp({ login: null });
    phone.server.overrideRoute(SIGN_IN_ROUTE, () => ({ status, body }));

    await submitCredentials();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  },
);

test('shows how many scans are waiting', async () => {
  await renderApp({ login: null, phone: createPhoneWithQueue(3) });

  expect(screen.getByText(/^3 scans are waiting/)).toBeOnTheScreen();
});
