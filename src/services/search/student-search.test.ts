import { createStudentSearch } from './student-search';

const STUDENTS = [
  { fullName: 'Chloé Dubois', rosterRef: 'R-1118' },
  { fullName: 'Elif Yılmaz', rosterRef: 'R-1402' },
  { fullName: 'Søren Holm', rosterRef: 'R-1016' },
  { fullName: 'Amara Okafor', rosterRef: 'R-1015' },
];

test.each([
  ['chloe', 'Chloé Dubois'],
  ['yilmaz', 'Elif Yılmaz'],
  ['soren', 'Søren Holm'],
  ['okafur', 'Amara Okafor'],
  ['okafor amara', 'Amara Okafor'],
  ['1015', 'Amara Okafor'],
])('the best match of "%s" is %s', async (query, expectedName) => {
  const matches = await createStudentSearch(STUDENTS)(
    query,
    new AbortController().signal,
  );

  expect(matches[0].fullName).toBe(expectedName);
});

test('the best match comes first when it is in the last chunk', async () => {
  const similarStudents = Array(1000).fill({
    fullName: 'Amira Okafor',
    rosterRef: 'R-1',
  });
  const searchStudents = createStudentSearch([...similarStudents, ...STUDENTS]);

  const matches = await searchStudents(
    'amara okafor',
    new AbortController().signal,
  );

  expect(matches[0].fullName).toBe('Amara Okafor');
});

test('an aborted search returns no matches', async () => {
  const matches = await createStudentSearch(STUDENTS)(
    'amara',
    AbortSignal.abort(),
  );

  expect(matches).toEqual([]);
});

test('an exact match hides similar roster numbers', async () => {
  const matches = await createStudentSearch(STUDENTS)(
    '1015',
    new AbortController().signal,
  );

  expect(matches).toHaveLength(1);
});
