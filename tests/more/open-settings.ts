import { pressButton, pressTab, renderApp } from '../support/render-app';

export async function openSettings(options?) {
  const phone = await renderApp(options);
  await pressTab('More');
  await pressButton('Settings');
  return phone;
}
