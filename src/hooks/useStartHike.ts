import { startSession } from "../store/activeSession/startSession";
import { useAppDispatch, useAppSelector } from "./useAppStore";
import { useRootNavigation } from "./useRootNavigation";
import { useServices } from "./useServices";

/** The behavior of every Start button: it starts the hike, or opens the screen that must come first. */
export function useStartHike(): { startHike: () => Promise<void>; isStarting: boolean } {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const isStarting = useAppSelector(state => state.status.isStarting);

  async function startHike(): Promise<void> {
    const result = await dispatch(startSession());
    if (result === "started") haptics.play("impact");
    if (result === "needsSubscription") navigation.navigate("Paywall", { startsHike: true });
    if (result === "invalidSetup") navigation.navigate("SessionSetup", { showsErrors: true });
  }

  return { startHike, isStarting };
}
