import school from './school.json';

export interface Credentials {
  email: string;
  password: string;
}

export interface TestLogin extends Credentials {
  displayName: string;
  role: string;
  busNumber: string | null;
  active: boolean;
}

export type LoginName = keyof typeof school.staff;

export interface LinkedStudent {
  rosterRef: string;
  fullName: string;
  busNumber: string;
  cardUid: string;
}

export const DEFAULT_BUS_NUMBER = '12';

const LINKED_STUDENTS = school.students.filter(
  (student): student is LinkedStudent => student.cardUid !== null,
);

function requireEntry<Entry>(entry: Entry | undefined, name: string): Entry {
  if (entry === undefined) {
    throw new Error(`dev/school.json has no ${name}`);
  }
  return entry;
}

export function getLogin(loginName: LoginName): TestLogin {
  return { ...school.staff[loginName], password: school.password };
}

export function listLogins(): TestLogin[] {
  return (Object.keys(school.staff) as LoginName[]).map(getLogin);
}

export function describeLogin({ role, busNumber, active }: TestLogin): string {
  const assignment = busNumber === null ? 'no bus' : `bus ${busNumber}`;
  return `${role}, ${active ? assignment : 'disabled'}`;
}

/** Lists the students of a bus who have a card. */
export function listLinkedStudents(
  busNumber = DEFAULT_BUS_NUMBER,
): LinkedStudent[] {
  return LINKED_STUDENTS.filter(student => student.busNumber === busNumber);
}

export function getLinkedStudent(fullName: string): LinkedStudent {
  return requireEntry(
    LINKED_STUDENTS.find(student => student.fullName === fullName),
    `linked student with fullName "${fullName}"`,
  );
}

export const LONG_NAME_STUDENT = getLinkedStudent(
  'Maximiliana Alexandra Wolfeschlegel-Featherstonehaugh Ortega',
);
export const OTHER_BUS_STUDENT = getLinkedStudent('Hana Kobayashi');

export const CARD_UIDS = {
  unlinked: requireEntry(school.spareCardUids[0], 'spare card'),
  retired: requireEntry(school.retiredCards[0], 'retired card').uid,
  unknown: school.unknownCardUid,
};
