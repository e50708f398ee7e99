import { i18n } from './i18n';

afterEach(() => {
  jest.restoreAllMocks();
});

test('translates synchronously after import', () => {
  expect(i18n.t('common.tryAgain')).toBe('Try again');
});

test('does not escape interpolated values', () => {
  expect(i18n.t('common.busName', { number: "7 <O'Neil>" })).toBe(
    "Bus 7 <O'Neil>",
  );
});

test.each([
  [1, '1 scan is not sent yet'],
  [2, '2 scans are not sent yet'],
])(
  'pluralizes a count of %d without Intl.PluralRules',
  (count, expectedText) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(i18n.t('more.signOut.unsentTitle', { count })).toBe(expectedText);
  },
);
