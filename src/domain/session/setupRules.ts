import { countGraphemes } from "unicode-segmenter/grapheme";
import { MAX_PLANNED_MIN, MIN_PLANNED_MIN, plannedMinSchema } from "../../types/session";

export const MAX_INTENTION_LENGTH = 80;
export const PRESET_DURATIONS_MIN = [15, 25, 45, 60, 90];
export const DURATION_ERROR = `Enter a whole number of minutes from ${MIN_PLANNED_MIN} to ${MAX_PLANNED_MIN}.`;

/** Counts characters as users see them: an emoji is one, whatever its code points. */
export function getIntentionLength(intention: string): number {
  return countGraphemes(intention.trim());
}

/** Returns the message to show beside the field, or null if `intention` is valid. */
export function getIntentionError(intention: string): string | null {
  const length = getIntentionLength(intention);
  if (length === 0) return "Write what you want to finish.";
  if (length > MAX_INTENTION_LENGTH) return `Shorten this to ${MAX_INTENTION_LENGTH} characters.`;
  return null;
}

/** Returns null unless `text` is an integer from MIN_PLANNED_MIN to MAX_PLANNED_MIN. */
export function parsePlannedMin(text: string): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  return plannedMinSchema.safeParse(Number(text)).data ?? null;
}

/** Returns the shortest valid duration that reaches the trail's end, or null if none does. */
export function getFinishingDurationMin(remainingDistanceSec: number): number | null {
  const durationMin = Math.max(Math.ceil(remainingDistanceSec / 60), MIN_PLANNED_MIN);
  return durationMin <= MAX_PLANNED_MIN ? durationMin : null;
}
