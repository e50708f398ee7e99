import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { type Credentials, getLogin, type LoginName } from '../../dev/school';
import type { NfcReaderStatus } from '../../src/services/device/nfc-reader';
import type { LogEvent } from '../../src/services/logs/log-event';

export type Login = LoginName | Credentials;
type TabName = 'Dashboard' | 'History' | 'Scan' | 'Logs' | 'More';

export function resolveCredentials(login: Login): Credentials {
  return typeof login === 'string' ? getLogin(login) : login;
}

/** Drives the app in one browser context, and its simulated hardware. */
export class Phone {
  readonly page: Page;
  /** Every API request that left the phone, such as `POST /scans`. */
  readonly requests: string[] = [];
  private readonly serverUrl: string;

  constructor(page: Page, serverUrl: string) {
    this.page = page;
    this.serverUrl = serverUrl;
    page.on('request', request => {
      const { origin, pathname } = new URL(request.url());
      if (origin === serverUrl) {
        this.requests.push(`${request.method()} ${pathname}`);
      }
    });
  }

  async openApp() {
    const query = new URLSearchParams({ apiUrl: this.serverUrl, safeArea: '' });
    await this.page.goto(`/app.html?${query}`);
    await this.waitForStartup();
  }

  /** Like a force-close: only stored data and the simulator's settings remain. */
  async restartApp() {
    await this.page.reload();
    await this.waitForStartup();
  }

  /** Opens the app if needed, and waits for the tab bar. */
  async signIn(login: Login = 'attendant') {
    await this.submitSignIn(login);
    await expect(this.getTab('Dashboard')).toBeVisible();
  }

  /** Like `signIn`, without waiting for the result. */
  async submitSignIn(login: Login) {
    if (this.page.url() === 'about:blank') {
      await this.openApp();
    }
    const { email, password } = resolveCredentials(login);
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
  }

  /** Matches whole strings, and skips the screens that are mounted but hidden. */
  getText(text: string | RegExp) {
    return this.excludeHidden(this.page.getByText(text, { exact: true }));
  }

  /** Finds an input, or any element with that `aria-label`, like `getText`. */
  getField(label: string | RegExp) {
    return this.excludeHidden(this.page.getByLabel(label, { exact: true }));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: TabName | 'Morning' | 'Evening' | 'Board' | 'Drop') {
    await this.getTab(name).click();
  }

  async openMoreEntry(title: string) {
    await this.openTab('More');
    await this.pressButton(new RegExp(`^${title}`));
  }

  /** Selects a filter chip, or an option of the open picker. */
  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', { name }).click();
  }

  /** Waits until the open screen reads cards, and then reports `uid` once. */
  async tapCard(uid: string) {
    await this.waitForReader();
    await this.page.evaluate(value => window.simulator!.tapCard(value), uid);
  }

  /** Reports `uid` every 500 ms, and resolves after `durationMs`. */
  async holdCard(uid: string, durationMs: number) {
    await this.waitForReader();
    await this.page.evaluate(
      async hold => {
        window.simulator!.holdCard(hold.uid);
        await new Promise(resolve => setTimeout(resolve, hold.durationMs));
        window.simulator!.releaseCard();
      },
      { uid, durationMs },
    );
  }

  async setAirplaneMode(isEnabled: boolean) {
    await this.page.evaluate(
      value => window.simulator!.setAirplaneMode(value),
      isEnabled,
    );
  }

  async setNfcStatus(status: NfcReaderStatus) {
    await this.page.evaluate(
      value => window.simulator!.setNfcStatus(value),
      status,
    );
  }

  /** Sets this phone's clock `offsetMs` ahead of the server's. It keeps running. */
  async setClockOffset(offsetMs: number) {
    await this.page.clock.setSystemTime(Date.now() + offsetMs);
  }

  /** Skips `durationMs` on this phone, and fires the timers that fall due. */
  async advanceClock(durationMs: number) {
    await this.page.clock.fastForward(durationMs);
  }

  /** Selects a `YYYY-MM-DD` date in the open date picker. */
  async pickDate(date: string) {
    const dialog = this.page.getByRole('dialog', { name: 'Date picker' });
    await dialog.locator('input').fill(date);
    await dialog.getByRole('button', { name: 'OK' }).click();
  }

  /** Presses `button`, and answers the file picker that it opens. */
  async pickFile(button: Locator, name: string, content: string | Buffer) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    const buffer = Buffer.from(content);
    await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer });
  }

  /** Presses `button`, and returns the file that it passes to the share sheet. */
  async readSharedFile(button: Locator) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      button.click(),
    ]);
    return {
      fileName: download.suggestedFilename(),
      content: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Reads the stored debug log, which lags the screen: use `expect.poll`. */
  readLogEvents(): Promise<LogEvent[]> {
    return this.page.evaluate(
      () => JSON.parse(localStorage.getItem('logs') ?? '{}').events ?? [],
    );
  }

  private excludeHidden(locator: Locator) {
    return locator
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  private async waitForStartup() {
    await this.page.locator('body[data-ready]').waitFor();
  }

  private async waitForReader() {
    await this.page.waitForFunction(
      () => window.simulator?.getState().isReading,
    );
  }
}
