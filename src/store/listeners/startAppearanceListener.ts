import type { AppServices } from "../../services/AppServices";
import type { Unsubscribe } from "../../types/unsubscribe";
import type { AppStore } from "../storeTypes";
import { observeSelector } from "./observeSelector";

/** Makes system views, such as the share sheet and the app picker, follow the chosen theme. */
export function startAppearanceListener(store: AppStore, { system }: AppServices): Unsubscribe {
  return observeSelector(
    store,
    state => state.settings.appearance,
    appearance => system.setAppearance(appearance),
  );
}
