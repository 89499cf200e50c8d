import { getDayNumber } from "../calendar/localDate";

export interface Streaks {
  currentDayCount: number;
  longestDayCount: number;
}

/** The current streak lasts until a whole day has passed with no completed session. */
export function getStreaks(activeDates: Iterable<string>, todayDate: string): Streaks {
  const yesterdayNumber = getDayNumber(todayDate) - 1;
  const dayNumbers = Int32Array.from(activeDates, getDayNumber).sort();
  const streaks = { currentDayCount: 0, longestDayCount: 0 };
  let runDayCount = 0;
  let previousDayNumber = -Infinity;
  for (const dayNumber of dayNumbers) {
    runDayCount = dayNumber === previousDayNumber + 1 ? runDayCount + 1 : 1;
    previousDayNumber = dayNumber;
    if (runDayCount > streaks.longestDayCount) streaks.longestDayCount = runDayCount;
    // After travel to the west, the latest active date can be one day after today.
    const isCurrent = dayNumber >= yesterdayNumber && dayNumber <= yesterdayNumber + 2;
    if (isCurrent) streaks.currentDayCount = runDayCount;
  }
  return streaks;
}
