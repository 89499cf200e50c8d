import type { StackNavigationOptions } from "@react-navigation/stack";

const FADE: StackNavigationOptions = { animation: "fade" };

const FULL_MOTION_TRANSITIONS = {
  push: { animation: "slide_from_right" },
  modal: { animation: "slide_from_bottom", gestureEnabled: false },
  replace: { ...FADE, gestureEnabled: false },
} satisfies Record<string, StackNavigationOptions>;

const REDUCED_MOTION_TRANSITIONS = {
  push: { ...FADE, gestureDirection: "horizontal" },
  modal: { ...FADE, gestureEnabled: false },
  replace: FULL_MOTION_TRANSITIONS.replace,
} satisfies Record<keyof typeof FULL_MOTION_TRANSITIONS, StackNavigationOptions>;

export function getTransitions(isMotionReduced: boolean) {
  return isMotionReduced ? REDUCED_MOTION_TRANSITIONS : FULL_MOTION_TRANSITIONS;
}
