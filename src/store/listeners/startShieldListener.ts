import { getScheduledEndMs } from "../../domain/session/timer";
import type { AppServices } from "../../services/AppServices";
import type { ShieldRequest } from "../../services/shield/Shield";
import type { Unsubscribe } from "../../types/unsubscribe";
import { selectSessionInProgress } from "../activeSession/activeSessionSelectors";
import { sessionShielded } from "../activeSession/activeSessionSlice";
import { selectShieldAvailability } from "../device/deviceSelectors";
import type { AppStore, RootState } from "../storeTypes";
import { syncService } from "./syncService";

function selectShieldTarget(state: RootState): ShieldRequest | "clear" | "keep" {
  const session = selectSessionInProgress(state);
  if (!session || !state.lastSetup.shieldOn) return "clear";
  const availability = selectShieldAvailability(state);
  // At launch, the shield of a restored session stays until the authorization is known.
  if (availability === "checking") return "keep";
  if (availability !== "ready") return "clear";
  return {
    sessionId: session.id,
    intention: session.intention,
    expiresAtMs: session.state === "running" ? getScheduledEndMs(session) : null,
  };
}

export function startShieldListener(store: AppStore, { shield }: AppServices): Unsubscribe {
  return syncService(store, "shield", selectShieldTarget, async target => {
    if (target === "keep") return;
    if (target === "clear") return shield.clear();
    await shield.apply(target);
    store.dispatch(sessionShielded({ sessionId: target.sessionId }));
  });
}
