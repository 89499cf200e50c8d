import { convertSecToMiles } from "../../domain/progress/distance";
import { formatMiles } from "../../helpers/formatQuantity";

/** "1.04" for a `distanceSec` of 1,500. */
export function formatSecAsMiles(distanceSec: number): string {
  return formatMiles(convertSecToMiles(distanceSec));
}

/** "1.04 mi" */
export function formatDistance(distanceSec: number): string {
  return `${formatSecAsMiles(distanceSec)} mi`;
}

/** "1.04 of 5.00 mi" */
export function formatTrailDistance(distanceSec: number, lengthMiles: number): string {
  return `${formatSecAsMiles(distanceSec)} of ${formatMiles(lengthMiles)} mi`;
}
