import { getLinkedStudent } from '../dev/school';
import { expect } from './support/fixtures';

export const AMARA = getLinkedStudent('Amara Okafor');
export const MATEO = getLinkedStudent('Mateo Alvarez');

export function getResultCard(phone) {
  return phone.page.getByRole('region', { name: 'Scan result' });
}

export function getRecentScans(phone) {
  return phone.page.getByRole('region', { name: 'Last scans' });
}

/** Signs in, waits for the card cache and opens Scan. */
export async function openScanScreen(phone, login = 'attendant') {
  await phone.signIn(login);
  await expect(phone.getButton('See all')).toBeVisible();
  await phone.openTab('Scan');
}

/** Taps a card and waits until its result card shows `expectedText`. */
export async function scanCard(phone, uid, expectedText) {
  await phone.tapCard(uid);
  await expect(getResultCard(phone)).toContainText(uid);
  await expect(getResultCard(phone)).toContainText(expectedText);
}

/** Advances only the monotonic clock, so the order of scans between phones holds. */
export async function skipCooldown(phone) {
  await phone.page.evaluate(() => {
    const getTime = performance.now.bind(performance);
    performance.now = () => getTime() + 5000;
  });
}

export async function reconnectPhone(phone) {
  await phone.setAirplaneMode(false);
  await expect(phone.getButton('Synced')).toBeVisible();
}
