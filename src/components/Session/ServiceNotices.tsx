import {
  MAX_SHIELD_ITEM_COUNT,
  type ShieldAvailability,
} from "../../domain/shield/shieldAvailability";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectShieldAvailability } from "../../store/device/deviceSelectors";
import type { RootState } from "../../store/storeTypes";
import { Notice } from "../Common/Notice";

const SHIELD_MESSAGES: Partial<Record<ShieldAvailability, string>> = {
  revoked: "Screen Time access was turned off, so apps aren’t shielded.",
  noSelection: "No apps are chosen, so nothing is shielded on this hike.",
  tooMany: `iOS shields ${MAX_SHIELD_ITEM_COUNT} apps at most, so nothing is shielded on this hike.`,
};

function selectShieldMessage(state: RootState): string | undefined {
  if (!state.lastSetup.shieldOn) return undefined;
  if (state.status.hasFailed.shield) return "Your apps couldn’t be shielded.";
  return SHIELD_MESSAGES[selectShieldAvailability(state)];
}

/** Tells the user about each part of the session that is not working. */
export function ServiceNotices() {
  const shieldMessage = useAppSelector(selectShieldMessage);
  const hasFailed = useAppSelector(state => state.status.hasFailed);
  return (
    <>
      {shieldMessage && <Notice tone="warning" icon="shield-off-outline" message={shieldMessage} />}
      {hasFailed.liveActivity && (
        <Notice
          tone="warning"
          icon="cellphone-lock"
          message="The Lock Screen timer isn’t available."
        />
      )}
      {hasFailed.notifier && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message="The alert for the end couldn’t be set."
        />
      )}
    </>
  );
}
