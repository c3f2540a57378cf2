import { format } from 'date-fns/format';

/** Formats the day in the device's time zone, as `7 Jan 2027`. */
export function formatDate(date: Date | string): string {
  return format(date, 'd MMM yyyy');
}
