import { convertSecToMiles } from "../../domain/progress/distance";
import type { Milestone } from "../../domain/progress/milestones";
import { formatDate } from "../../helpers/formatDate";
import { formatMiles } from "../../helpers/formatQuantity";

/** "1.04 mi" */
export function formatDistance(distanceSec: number): string {
  return `${formatMiles(convertSecToMiles(distanceSec))} mi`;
}

/** "1 mile", "26.2 miles" */
export function formatThreshold({ thresholdMiles }: Milestone): string {
  return `${thresholdMiles} ${thresholdMiles === 1 ? "mile" : "miles"}`;
}

/** Formats `date` with `pattern`, and appends the year if it is not that of `todayDate`. */
export function formatDateInYear(date: string, todayDate: string, pattern: string): string {
  const isSameYear = date.slice(0, 4) === todayDate.slice(0, 4);
  return formatDate(date, isSameYear ? pattern : `${pattern}, yyyy`);
}
