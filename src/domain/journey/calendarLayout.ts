import { DAY_MS, getDayNumber, getLocalDate } from "../calendar/localDate";

// Dates are YYYY-MM-DD and months YYYY-MM. All arithmetic is in UTC, which has no daylight saving.

const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  date: string;
  dayOfMonth: number;
  isActive: boolean;
  /** True if this day and the one before it are both active. */
  joinsPrevious: boolean;
  joinsNext: boolean;
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate((getDayNumber(date) + dayCount) * DAY_MS, 0);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const weekdayIndex = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(date, index - weekdayIndex));
}

/** Returns the seven dates that end with `date`. */
export function getLastWeekDates(date: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(date, index + 1 - DAYS_PER_WEEK),
  );
}

/** Returns the weeks of `month`. A day that belongs to another month is null. */
export function getMonthWeeks(
  month: string,
  activeDates: { has(date: string): boolean },
): (CalendarDay | null)[][] {
  function createDay(date: string): CalendarDay {
    const isActive = activeDates.has(date);
    return {
      date,
      dayOfMonth: Number(date.slice(-2)),
      isActive,
      joinsPrevious: isActive && activeDates.has(addDays(date, -1)),
      joinsNext: isActive && activeDates.has(addDays(date, 1)),
    };
  }

  const weeks = [];
  let dates = getWeekDates(`${month}-01`);
  while (dates.some(date => getMonth(date) === month)) {
    weeks.push(dates.map(date => (getMonth(date) === month ? createDay(date) : null)));
    dates = dates.map(date => addDays(date, DAYS_PER_WEEK));
  }
  return weeks;
}

/** Returns the runs of consecutive active days among `days`, as days of the month. */
export function getActiveRanges(days: (CalendarDay | null)[]): { first: number; last: number }[] {
  const ranges: { first: number; last: number }[] = [];
  for (const day of days) {
    if (!day?.isActive) continue;
    const lastRange = ranges.at(-1);
    if (lastRange && day.joinsPrevious) lastRange.last = day.dayOfMonth;
    else ranges.push({ first: day.dayOfMonth, last: day.dayOfMonth });
  }
  return ranges;
}
