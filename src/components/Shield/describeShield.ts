import {
  MAX_SHIELD_ITEM_COUNT,
  type ShieldAvailability,
} from "../../domain/shield/shieldAvailability";
import { formatShieldSelection } from "../../helpers/formatQuantity";
import type { ShieldSelection } from "../../types/shield";

interface ShieldDescription {
  status: string;
  /** What the user must do before anything is shielded. */
  hint?: string;
  /** The label of the action that requests authorization, if needed, and opens the picker. */
  actionLabel?: string;
}

export function describeShield(
  availability: ShieldAvailability,
  selection: ShieldSelection,
): ShieldDescription {
  switch (availability) {
    case "checking":
      return { status: "Checking Screen Time access…" };
    case "notAsked":
      return { status: "Needs Screen Time access", actionLabel: "Choose apps" };
    case "denied":
      return {
        status: "Screen Time access is off",
        hint: "Allow it in Settings to shield apps. Hikes work without it.",
        actionLabel: "Ask again",
      };
    case "revoked":
      return {
        status: "Screen Time access was turned off",
        hint: "Allow it again, then choose your apps once more.",
        actionLabel: "Allow again",
      };
    case "noSelection":
      return {
        status: "No apps chosen",
        hint: "Choose the apps to shield while you hike.",
        actionLabel: "Choose apps",
      };
    case "tooMany":
      return {
        status: `Too many: ${formatShieldSelection(selection)}`,
        hint: `iOS shields up to ${MAX_SHIELD_ITEM_COUNT} apps and ${MAX_SHIELD_ITEM_COUNT} websites. Nothing is shielded until you choose fewer, or a whole category instead.`,
        actionLabel: "Manage apps",
      };
    case "ready":
      return { status: formatShieldSelection(selection), actionLabel: "Manage apps" };
  }
}
