import { addServiceDays } from '../../utils/service-date';

export const MAX_RANGE_DAYS = 92;

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

export function getRecentRange(today: string, dayCount: number): DateRange {
  return { from: addServiceDays(today, 1 - dayCount), to: today };
}

function clampDate(date: string, { from, to }: DateRange): string {
  if (date < from) {
    return from;
  }
  return date > to ? to : date;
}

/** Sets `boundary` and moves the other one only as far as a valid range needs. */
export function setRangeBoundary(
  range: DateRange,
  boundary: keyof DateRange,
  date: string,
): DateRange {
  if (boundary === 'to') {
    return {
      from: clampDate(range.from, getRecentRange(date, MAX_RANGE_DAYS)),
      to: date,
    };
  }
  const latestDate = addServiceDays(date, MAX_RANGE_DAYS - 1);
  return {
    from: date,
    to: clampDate(range.to, { from: date, to: latestDate }),
  };
}
