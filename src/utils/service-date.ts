import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the device's local calendar date as `YYYY-MM-DD`. */
export function toServiceDate(time: Date | number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function addServiceDays(serviceDate: string, dayCount: number): string {
  return toServiceDate(addDays(parseISO(serviceDate), dayCount));
}
