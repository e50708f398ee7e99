import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { i18n } from '../../../i18n/i18n';
import type { Bus, Counts } from '../../../services/api/api-types';
import type { TripStatus } from '../../../services/school/trip-status';
import { formatRecentTime, toEpochMs } from '../../../utils/format-time';

const MAX_RELATIVE_MINUTES = 90;
const MAX_NAME_COUNT = 3;

export function getBusTitle({ number, routeName }: Bus): string {
  return routeName
    ? i18n.t('buses.nameWithRoute', { number, routeName })
    : i18n.t('common.busName', { number });
}

export function getTripTitle(
  { serviceDate, trip }: Counts,
  today: string,
): string {
  return serviceDate < today
    ? i18n.t(`buses.status.yesterday.${trip}`)
    : i18n.t(`common.trips.${trip}`);
}

export function getAttendantNames({ attendants }: TripStatus): string {
  return attendants.map(({ displayName }) => displayName).join(', ');
}

export function getLastScanText(
  { counts, needsAttention }: TripStatus,
  today: string,
): string {
  const { lastScanAt, countedAt } = counts;
  if (lastScanAt === null) {
    return i18n.t('buses.status.noScans');
  }
  const time = formatRecentTime(lastScanAt, today);
  // Both times are the server's, so this phone's clock cannot distort the result.
  const minutes = differenceInMinutes(
    toEpochMs(countedAt),
    toEpochMs(lastScanAt),
  );
  return needsAttention && minutes <= MAX_RELATIVE_MINUTES
    ? i18n.t('buses.status.lastScanMinutesAgo', { time, minutes })
    : i18n.t('buses.status.lastScan', { time });
}

export function getBoardedText({ boarded, rosterSize }: Counts): string {
  return rosterSize === 0
    ? i18n.t('buses.status.noStudents')
    : i18n.t('buses.status.boarded', { boarded, rosterSize });
}

/** `Ada, Ben, Cy and 2 more` */
export function summarizeNames(allNames: string[]): string {
  const names = allNames.slice(0, MAX_NAME_COUNT).join(', ');
  const omittedCount = allNames.length - MAX_NAME_COUNT;
  return omittedCount > 0
    ? i18n.t('buses.status.moreNames', { names, count: omittedCount })
    : names;
}
