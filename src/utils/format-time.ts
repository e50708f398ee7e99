import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { toServiceDate } from './service-date';

/** Epoch milliseconds, an ISO timestamp, or a local `YYYY-MM-DD` date. */
type TimeValue = number | string;

export function toEpochMs(time: TimeValue): number {
  return typeof time === 'string' ? parseISO(time).getTime() : time;
}

/** `07:42` */
export function formatTime(time: TimeValue): string {
  return lightFormat(toEpochMs(time), 'HH:mm');
}

/** `07:42:08` */
export function formatTimeWithSeconds(time: TimeValue): string {
  return lightFormat(toEpochMs(time), 'HH:mm:ss');
}

/** `Monday 11 January` */
export function formatLongDate(time: TimeValue): string {
  return format(toEpochMs(time), 'EEEE d MMMM');
}

/** `Mon 11 Jan` */
export function formatShortDate(time: TimeValue): string {
  return format(toEpochMs(time), 'EEE d MMM');
}

/** `11 Jan 2027` */
export function formatDateWithYear(time: TimeValue): string {
  return format(toEpochMs(time), 'd MMM yyyy');
}

/** `07:42` on the date `today`, and otherwise `Fri 8 Jan 15:58`. */
export function formatRecentTime(time: TimeValue, today: string): string {
  return toServiceDate(toEpochMs(time)) === today
    ? formatTime(time)
    : `${formatShortDate(time)} ${formatTime(time)}`;
}
