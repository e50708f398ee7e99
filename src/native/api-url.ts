import Config from 'react-native-config';

const HTTP_URL_PATTERN = /^https?:\/\/\S+$/;

/** Returns the API_URL that the native build compiled in from `.env`. */
export function getApiUrl(): string {
  const apiUrl = Config.API_URL ?? '';
  if (!HTTP_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http:// or https:// URL, but is "${apiUrl}". ` +
        'Set it in .env (see .env.example) and rebuild the native app.',
    );
  }
  return apiUrl;
}
