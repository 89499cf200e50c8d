import { formatCount } from "../../helpers/formatQuantity";
import type { CorruptSlice, ReadFailure, UserSliceName } from "../../store/persistence/readSlice";
import { salvageHistory } from "../../store/persistence/salvageHistory";

const SLICE_LABELS: Record<UserSliceName, string> = {
  activeSession: "current hike",
  history: "hike history",
  lastSetup: "last setup",
  entitlement: "subscription status",
  settings: "settings",
};

const SET_ASIDE_EFFECTS: Record<Exclude<UserSliceName, "history">, string> = {
  activeSession: "A hike that was underway won’t count.",
  lastSetup: "You’ll choose your trail, intention and sound again.",
  entitlement: "Your subscription will be checked with the App Store again.",
  settings: "Your settings will go back to their defaults.",
};

/** "your hike history, last setup and settings" */
function formatAffectedData(failures: ReadFailure[]): string {
  const labels = failures.map(({ sliceName }) => SLICE_LABELS[sliceName]);
  return `your ${labels.join(", ").replace(/, ([^,]+)$/, " and $1")}`;
}

/** Describes the kind of failure that the user must resolve first. */
export function describeFailures(failures: ReadFailure[]): { title: string; message: string } {
  const newerFailures = failures.filter(({ status }) => status === "newerVersion");
  if (newerFailures.length > 0) {
    return {
      title: "Time for an update",
      message: `A newer version of this app saved ${formatAffectedData(newerFailures)}. Update the app in the App Store to carry on. Nothing has been changed or deleted.`,
    };
  }
  const unavailableFailures = failures.filter(({ status }) => status === "unavailable");
  if (unavailableFailures.length > 0) {
    return {
      title: "Your journey didn’t load",
      message: `Your iPhone couldn’t open ${formatAffectedData(unavailableFailures)} just now. Nothing has been changed or deleted. If this keeps happening, restart your iPhone.`,
    };
  }
  return {
    title: "Some saved data is damaged",
    message: `The app couldn’t read all of ${formatAffectedData(failures)}. Nothing has been changed or deleted. You can save a copy, then continue with what’s left.`,
  };
}

/** Describes what `resetCorruptSlice` does to a slice. */
export function describeSliceReset({ sliceName, text }: CorruptSlice): string {
  if (sliceName !== "history") return SET_ASIDE_EFFECTS[sliceName];
  const sessionCount = salvageHistory(text).sessions.length;
  if (sessionCount === 0) return "No hikes could be read, so your history will start empty.";
  return `${formatCount(sessionCount, "hike")} can be read and will stay in your history.`;
}
