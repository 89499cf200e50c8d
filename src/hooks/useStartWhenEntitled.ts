import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { selectIsAppActive } from "../store/device/deviceSelectors";
import { useAppSelector } from "./useAppStore";
import { useStartHike } from "./useStartHike";

/**
 * If `isEnabled`, starts the hike once a subscription is active, however it became so. It does that
 * once, and only while the calling screen is in front of the user.
 */
export function useStartWhenEntitled(isEnabled: boolean): void {
  const { startHike } = useStartHike();
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isEntitled = useAppSelector(state => state.entitlement.active);
  const hasRequestedStart = useRef(false);
  const canStart = isEnabled && isEntitled && isFocused && isAppActive;

  useEffect(() => {
    if (!canStart || hasRequestedStart.current) return;
    hasRequestedStart.current = true;
    void startHike();
  }, [canStart, startHike]);
}
