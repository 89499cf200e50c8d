const MIN_TRAIL_MILES = 0.25;

/** The longest trail inside a park, the Appalachian Trail in Shenandoah, has about 101 miles. */
export const MAX_TRAIL_MILES = 120;

export function isTrailLength(lengthMiles: number): boolean {
  return lengthMiles >= MIN_TRAIL_MILES && lengthMiles <= MAX_TRAIL_MILES;
}
