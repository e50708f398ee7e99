import { getRecentRange, setRangeBoundary } from './date-range';

const RANGE = { from: '2027-01-05', to: '2027-01-11' };

test('a recent range includes today', () => {
  expect(getRecentRange('2027-01-11', 7)).toEqual(RANGE);
});

test('a range of exactly 92 days keeps its end', () => {
  expect(setRangeBoundary(RANGE, 'from', '2026-10-12').to).toBe('2027-01-11');
});

test('a range of 93 days is shortened at its end', () => {
  expect(setRangeBoundary(RANGE, 'from', '2026-10-11').to).toBe('2027-01-10');
});

test('a later end moves the start to stay within 92 days', () => {
  const range = { from: '2026-09-01', to: '2026-09-30' };

  expect(setRangeBoundary(range, 'to', '2027-01-11').from).toBe('2026-10-12');
});

test.each([
  ['from', '2027-01-20'],
  ['to', '2027-01-01'],
] as const)(
  'moving "%s" past the other boundary selects one day',
  (boundary, date) => {
    expect(setRangeBoundary(RANGE, boundary, date)).toEqual({
      from: date,
      to: date,
    });
  },
);
