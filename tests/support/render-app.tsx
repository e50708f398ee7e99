import { fireEvent, render, screen } from '@testing-library/react-native';
import { getLogin } from '../../dev/school';
import { App } from '../../src/App';
import { openStore } from '../../src/redux/store/open-store';
import { signIn } from '../../src/redux/thunks/session-thunks';
import { advanceTime } from './test-clock';
import { createPhone } from './test-phone';

async function storeSession(phone, loginName) {
  const { email, password } = getLogin(loginName);
  const store = await openStore(phone.services);
  await store.dispatch(signIn({ email, password }));
  await store.dispatch((_dispatch, _getState, { persistState }) =>
    persistState('logs'),
  );
}

/**
 * Starts the whole app, signed in as `login` (a key of dev/school.json's
 * staff). With `login: null` it starts with whatever `phone` has stored.
 */
export async function renderApp({
  login = 'attendant',
  phone = createPhone(),
} = {}) {
  if (login) {
    await storeSession(phone, login);
  }
  render(<App services={phone.services} />);
  // The first step opens the store, and the second answers its requests.
  await advanceTime();
  await advanceTime();
  return phone;
}

/** Closes the app and starts it again from what it had stored. */
export async function restartApp(phone) {
  screen.unmount();
  jest.clearAllTimers();
  await renderApp({ login: null, phone });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

/** Starts the app like `renderApp`, by default as the role that sees every entry. */
export async function openMoreEntry(title, options = {}) {
  const phone = await renderApp({ login: 'superadmin', ...options });
  await pressTab('More');
  await pressButton(new RegExp(`^${title}`));
  return phone;
}
