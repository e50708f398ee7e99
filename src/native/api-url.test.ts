import Config from 'react-native-config';
import { getApiUrl } from './api-url';

jest.mock('react-native-config', () => ({}));

it.each(['https://bus.example.org', 'http://localhost:8000'])(
  'accepts %s',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(getApiUrl()).toBe(apiUrl);
  },
);

it.each([undefined, '', 'bus.example.org', 'https://bus.example.org '])(
  'names the variable when API_URL is %p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(getApiUrl).toThrow('API_URL must be an http:// or https:// URL');
  },
);
