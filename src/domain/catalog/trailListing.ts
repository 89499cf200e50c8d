import type { Park, Trail } from "../../types/catalog";
import type { TrailSnapshot } from "../../types/trail";
import {
  type AttemptProgress,
  getRemainingDistanceSec,
  isFinished,
  isUnderway,
} from "../progress/attemptProgress";
import { getLengthSec } from "../progress/distance";
import { createTrailSnapshot } from "./createTrailSnapshot";
import { normalizeText } from "./normalizeText";

const MIN_SUBSTANTIAL_MILES = 1;
/** A short trail that the NPS recommends is a destination, such as Angels Landing. */
const MIN_SUBSTANTIAL_FEATURED_MILES = 0.5;
const MAX_DAY_HIKE_MILES = 20;
/** Links between trails, and routes that are built for horses or bicycles. */
const SECONDARY_NAME =
  /\b(?:connect\w*|cutoff|spur|bypass|junction|extension|reroute|alternate|horse (?:trail|loops)|bridle|bike|multi.use|all purpose|pathway|greenway|road$)/i;

export type TrailOrder = "suggested" | "oneHike" | "longest";

export interface TrailListing {
  trail: TrailSnapshot;
  isFeatured: boolean;
  /** The current attempt, if it has any distance. */
  progress: AttemptProgress | undefined;
}

/**
 * Lists the catalog's `trails` and each trail of `park` with progress, which a refresh may have
 * removed. An unfinished attempt keeps the name, length and route that it started with.
 */
export function listTrails(
  park: Park,
  trails: Trail[],
  progressByTrailId: Map<string, AttemptProgress>,
): TrailListing[] {
  const listingsById = new Map<string, TrailListing>();
  for (const trail of trails) {
    const snapshot = createTrailSnapshot(park, trail);
    listingsById.set(trail.id, {
      trail: snapshot,
      isFeatured: trail.isFeatured,
      progress: undefined,
    });
  }
  for (const progress of progressByTrailId.values()) {
    const { trail } = progress.attempt;
    if (trail.parkId !== park.id || progress.distanceSec === 0) continue;
    const listing = listingsById.get(trail.id) ?? { trail, isFeatured: false };
    listingsById.set(trail.id, {
      trail: isFinished(progress) ? listing.trail : trail,
      isFeatured: listing.isFeatured,
      progress,
    });
  }
  // A trail that was started while the map service was down can have another id once it is merged.
  const listings = [...listingsById.values()];
  const startedNames = new Set(
    listings.flatMap(({ trail, progress }) => (progress ? trail.name : [])),
  );
  return listings.filter(({ trail, progress }) => progress || !startedNames.has(trail.name));
}

/** Each function returns the numbers to sort by, ascending and most significant first. */
const SORT_KEY_GETTERS: Record<
  TrailOrder,
  (listing: TrailListing, plannedSec: number) => number[]
> = {
  suggested({ trail, isFeatured, progress }) {
    if (progress && isUnderway(progress)) return [0, -Date.parse(progress.updatedAt)];
    const isShort = trail.lengthMiles < MIN_SUBSTANTIAL_MILES;
    const isMinor = isFeatured
      ? trail.lengthMiles < MIN_SUBSTANTIAL_FEATURED_MILES
      : isShort || SECONDARY_NAME.test(trail.name);
    return [
      progress ? 2 : 1,
      Number(isMinor),
      Number(!isFeatured),
      Number(isShort || trail.lengthMiles > MAX_DAY_HIKE_MILES),
      Number(trail.encodedRoute === ""),
    ];
  },
  // The trails that one session finishes, longest first; then the others, shortest first.
  oneHike({ trail, progress }, plannedSec) {
    if (progress && isFinished(progress)) return [2];
    const remainingSec = progress ? getRemainingDistanceSec(progress) : getLengthSec(trail);
    return remainingSec <= plannedSec ? [0, -remainingSec] : [1, remainingSec];
  },
  longest: ({ trail }) => [-trail.lengthMiles],
};

function compareSortKeys(first: number[], second: number[]): number {
  return first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
}

/** Listings that `order` ranks equally are in alphabetical order. */
export function sortListings(
  listings: TrailListing[],
  order: TrailOrder,
  plannedMin: number,
): TrailListing[] {
  return listings
    .map(listing => ({
      listing,
      sortKeys: SORT_KEY_GETTERS[order](listing, plannedMin * 60),
      name: normalizeText(listing.trail.name),
    }))
    .sort(
      (first, second) =>
        compareSortKeys(first.sortKeys, second.sortKeys) || (first.name < second.name ? -1 : 1),
    )
    .map(({ listing }) => listing);
}
