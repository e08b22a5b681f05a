import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A string is a calendar day as YYYY-MM-DD, which parseISO reads as local time so that it does not shift. */
export function formatDay(day: string | Date): string {
  const date = typeof day === 'string' ? parseISO(day) : day;
  return isValid(date) ? format(date, 'd MMM yyyy') : String(day);
}
