import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/**
 * Formats an ISO 8601 instant, or a local date (YYYY-MM-DD), with a date-fns `pattern`.
 * The default gives "Jan 11, 2027".
 */
export function formatDate(date: string, pattern = "MMM d, yyyy"): string {
  return format(parseISO(date), pattern);
}

/** Formats `date` with `pattern`, and appends the year if it is not that of `todayDate`. */
export function formatDateInYear(date: string, todayDate: string, pattern: string): string {
  const isSameYear = date.slice(0, 4) === todayDate.slice(0, 4);
  return formatDate(date, isSameYear ? pattern : `${pattern}, yyyy`);
}
