import { randomUUID } from 'node:crypto';
import {
  cacheRawScans,
  cacheTripSummaries,
} from '../../src/services/history/history-cache';
import { toRawScan } from '../../src/services/history/raw-scans';
import { buildServerScan, buildSummary, FRIDAY } from './history-fixtures';

const SCOPE = { busId: 'bus-12', from: '2027-01-05', to: '2027-01-11' };
const LONGEST_NAME = '花'.repeat(120);

function buildScanDay(scanCount) {
  const scan = toRawScan(buildServerScan({ studentName: LONGEST_NAME }));
  return {
    busId: randomUUID(),
    date: FRIDAY,
    scans: Array(scanCount).fill(scan),
  };
}

test('a response replaces only the summaries of its bus and range', () => {
  const otherSummaries = [
    buildSummary({ busId: 'bus-7' }),
    buildSummary({ busId: SCOPE.busId, date: '2027-01-04' }),
  ];
  const cachedSummaries = [
    buildSummary({ busId: SCOPE.busId }),
    ...otherSummaries,
  ];

  expect(cacheTripSummaries(cachedSummaries, SCOPE, [])).toEqual(
    otherSummaries,
  );
});

test('the least recently loaded day is evicted first', () => {
  const [newestDay, recentDay, oldestDay] = [600, 600, 600].map(buildScanDay);

  expect(cacheRawScans([recentDay, oldestDay], newestDay)).toEqual([
    newestDay,
    recentDay,
  ]);
});

test('a day that is too large to cache evicts nothing', () => {
  const cachedDays = [buildScanDay(100)];

  expect(cacheRawScans(cachedDays, buildScanDay(2000))).toEqual(cachedDays);
});

test('a full cache with the longest names stays under 1.1 MB', () => {
  let tripSummaries = [];
  let scanDays = [];
  for (let index = 0; index < 50; index += 1) {
    const scope = { ...SCOPE, busId: randomUUID() };
    tripSummaries = cacheTripSummaries(
      tripSummaries,
      scope,
      Array(184).fill(buildSummary()),
    );
    scanDays = cacheRawScans(scanDays, buildScanDay(200));
  }

  expect(
    Buffer.byteLength(JSON.stringify({ tripSummaries, scanDays })),
  ).toBeLessThan(1_100_000);
});
