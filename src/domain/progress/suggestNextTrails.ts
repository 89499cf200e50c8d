import type { TrailSnapshot } from "../../types/trail";
import { compareLatestFirst, isUnderway } from "./attemptProgress";
import { getLengthSec } from "./distance";
import type { HistorySummary } from "./summarizeHistory";

const SUGGESTION_COUNT = 3;
/** The preferred length of a new trail, in sessions of the user's duration. */
const PREFERRED_SESSION_COUNT = 3;

interface SuggestionInput {
  finishedTrail: TrailSnapshot;
  catalogTrails: TrailSnapshot[];
  summary: HistorySummary;
  plannedMin: number;
}

/**
 * Returns up to three trails: those underway, latest first; then unwalked ones, preferring the
 * same park, a mapped route and a length of a few sessions.
 */
export function suggestNextTrails(input: SuggestionInput): TrailSnapshot[] {
  const { finishedTrail, catalogTrails, summary, plannedMin } = input;
  const underwayTrails = [...summary.progressByTrailId.values()]
    .filter(isUnderway)
    .sort(compareLatestFirst)
    .map(progress => progress.attempt.trail);

  const preferredLengthSec = plannedMin * 60 * PREFERRED_SESSION_COUNT;
  const unwalkedTrails = catalogTrails
    .filter(trail => !summary.progressByTrailId.get(trail.id)?.distanceSec)
    .map(trail => ({
      trail,
      parkRank: trail.parkId === finishedTrail.parkId ? 0 : 1,
      routeRank: trail.encodedRoute === "" ? 1 : 0,
      lengthGapSec: Math.abs(getLengthSec(trail) - preferredLengthSec),
    }))
    .sort(
      (left, right) =>
        left.parkRank - right.parkRank ||
        left.routeRank - right.routeRank ||
        left.lengthGapSec - right.lengthGapSec,
    )
    .map(({ trail }) => trail);

  return [...underwayTrails, ...unwalkedTrails].slice(0, SUGGESTION_COUNT);
}
