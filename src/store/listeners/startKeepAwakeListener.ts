import type { AppServices } from "../../services/AppServices";
import type { Unsubscribe } from "../../types/unsubscribe";
import { selectActiveSession } from "../activeSession/activeSessionSelectors";
import type { AppStore, RootState } from "../storeTypes";
import { observeSelector } from "./observeSelector";

function selectKeepsScreenAwake(state: RootState): boolean {
  return state.settings.keepAwake && selectActiveSession(state)?.state === "running";
}

export function startKeepAwakeListener(store: AppStore, { keepAwake }: AppServices): Unsubscribe {
  return observeSelector(store, selectKeepsScreenAwake, isEnabled =>
    keepAwake.setEnabled(isEnabled),
  );
}
