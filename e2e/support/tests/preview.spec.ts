import { getLinkedStudent, getLogin } from '../../../dev/school';
import { test as baseTest, expect } from '../fixtures';

const STUDENT = getLinkedStudent('Amara Okafor');

const test = baseTest.extend({
  /** The app's frame in the preview, on the Sign-in screen. */
  appFrame: async ({ phone, server }, provide) => {
    await phone.page.goto(`/?apiUrl=${server.url}`);
    const appFrame = phone.page.getByTitle('TapAboard').contentFrame();
    await expect(
      appFrame.getByRole('button', { name: 'Sign in' }),
    ).toBeVisible();
    await provide(appFrame);
  },
});

async function pressButton(container, name) {
  await container.getByRole('button', { name }).click();
}

test.describe('at desktop width', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ page, appFrame }) => {
    await pressButton(page, getLogin('attendant').displayName);
    await pressButton(appFrame, 'Sign in');
    await appFrame.getByRole('tab', { name: 'Scan' }).click();
    await expect(page.getByText('The app is reading cards')).toBeVisible();
  });

  test('a tapped card reaches the app', async ({ page, appFrame }) => {
    await pressButton(page, `Tap ${STUDENT.fullName}`);

    await expect(appFrame.getByText(STUDENT.cardUid)).toBeVisible();
  });

  test('a typed UID reaches the app as uppercase hex', async ({
    page,
    appFrame,
  }) => {
    await page.getByLabel('Card UID').fill(STUDENT.cardUid.toLowerCase());
    await pressButton(page, 'Tap UID');

    await expect(
      appFrame.getByText(STUDENT.cardUid, { exact: true }),
    ).toBeVisible();
  });

  test('airplane mode survives a restart', async ({ page, appFrame }) => {
    await page.getByRole('switch', { name: 'Airplane mode' }).check();

    await pressButton(page, 'Restart app');

    await expect(
      appFrame.getByRole('alert').getByText(/^Offline/),
    ).toBeVisible();
  });
});

test('at phone width the handle opens the simulator', async ({
  page,
  appFrame,
}) => {
  const login = getLogin('admin');

  await pressButton(page, 'Simulator');
  await pressButton(page, login.displayName);

  await expect(appFrame.getByLabel('Email')).toHaveValue(login.email);
});
