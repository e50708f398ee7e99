import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { subBusinessDays } from 'date-fns/subBusinessDays';

const MORNING_TRIP_HOUR = 7;
const DATE_FORMAT = 'yyyy-MM-dd';

/** Returns a fixed-offset time zone in which it is now 07:00 to 07:59. */
export function findMorningTimezone(): string {
  // The sign of an Etc/GMT zone is inverted: Etc/GMT+5 is UTC-05:00.
  const hoursBehindUtc = new Date().getUTCHours() - MORNING_TRIP_HOUR;
  const offset = hoursBehindUtc > 12 ? hoursBehindUtc - 24 : hoursBehindUtc;
  return `Etc/GMT${offset < 0 ? '' : '+'}${offset}`;
}

/** Returns the school's date `dayOffset` days from today, as `YYYY-MM-DD`. */
export function getServiceDate(dayOffset = 0): string {
  return lightFormat(addDays(new Date(), dayOffset), DATE_FORMAT);
}

/** Returns the latest date of the seeded history, which skips weekends. */
export function getLastSchoolDate(): string {
  return lightFormat(subBusinessDays(new Date(), 1), DATE_FORMAT);
}
