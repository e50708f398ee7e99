import { openMoreEntry } from '../support/render-app';

export function openSettings(options?) {
  return openMoreEntry('Settings', { login: 'attendant', ...options });
}
