import type { ShieldSelection, ShieldStatus } from "../../types/shield";

/** iOS shields nothing if the selection has more applications, categories or web domains. */
export const MAX_SHIELD_ITEM_COUNT = 50;

export type ShieldAvailability =
  "checking" | "notAsked" | "denied" | "revoked" | "noSelection" | "tooMany" | "ready";

/** `wasApproved` tells a revocation from a refusal, which iOS reports alike. */
export function getShieldAvailability(
  { authorization, selection }: ShieldStatus,
  wasApproved: boolean,
): ShieldAvailability {
  if (authorization === "checking") return "checking";
  if (authorization === "approved") return getSelectionAvailability(selection);
  if (wasApproved) return "revoked";
  return authorization === "denied" ? "denied" : "notAsked";
}

export function hasSelectedItems(selection: ShieldSelection): boolean {
  return getSelectionAvailability(selection) !== "noSelection";
}

function getSelectionAvailability(selection: ShieldSelection): ShieldAvailability {
  const largestCount = Math.max(
    selection.applicationCount,
    selection.categoryCount,
    selection.webDomainCount,
  );
  if (largestCount === 0) return "noSelection";
  return largestCount > MAX_SHIELD_ITEM_COUNT ? "tooMany" : "ready";
}
