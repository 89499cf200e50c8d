import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/**
 * Formats an ISO 8601 instant, or a local date (YYYY-MM-DD), with a date-fns `pattern`.
 * The default gives "Jan 11, 2027".
 */
export function formatDate(date: string, pattern = "MMM d, yyyy"): string {
  return format(parseISO(date), pattern);
}
