import { getLinkedStudent, OTHER_BUS_STUDENT } from '../../dev/school';

export const AMARA = getLinkedStudent('Amara Okafor');
export const MATEO = getLinkedStudent('Mateo Alvarez');
/** Rides bus 7. The others ride bus 12. */
export const HANA = OTHER_BUS_STUDENT;
