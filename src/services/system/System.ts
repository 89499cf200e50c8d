import type { Unsubscribe } from "../../types/unsubscribe";

/** The app is `inactive` under a system prompt or Control Center, and on its way to the background. */
export type AppActivity = "active" | "inactive" | "background";

export type AppAppearance = "system" | "light" | "dark";

/** The app's life cycle and the iOS settings that it follows. */
export interface System {
  getActivity(): AppActivity;
  subscribeToActivity(listener: (activity: AppActivity) => void): Unsubscribe;
  isReduceMotionEnabled(): Promise<boolean>;
  subscribeToReduceMotion(listener: (isEnabled: boolean) => void): Unsubscribe;
  setAppearance(appearance: AppAppearance): void;
  /** Opens this app's page in the Settings app. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideLaunchScreen(): Promise<void>;
}
