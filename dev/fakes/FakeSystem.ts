import { createEmitter } from "../../src/helpers/createEmitter";
import type { AppActivity, AppAppearance, System } from "../../src/services/system/System";
import { ObservableFake } from "./ObservableFake";

interface FakeSystemState {
  activity: AppActivity;
  appearance: AppAppearance;
  isReduceMotionEnabled: boolean;
  /** "app-settings:" stands for the Settings app. */
  openedUrl: string | null;
  isLaunchScreenVisible: boolean;
}

export class FakeSystem extends ObservableFake<FakeSystemState> implements System {
  private readonly activityChanges = createEmitter<AppActivity>();
  private readonly reduceMotionChanges = createEmitter<boolean>();
  readonly subscribeToActivity = this.activityChanges.subscribe;
  readonly subscribeToReduceMotion = this.reduceMotionChanges.subscribe;

  constructor() {
    super({
      activity: "active",
      appearance: "system",
      isReduceMotionEnabled: false,
      openedUrl: null,
      isLaunchScreenVisible: true,
    });
  }

  getActivity(): AppActivity {
    return this.state.activity;
  }

  async isReduceMotionEnabled(): Promise<boolean> {
    return this.state.isReduceMotionEnabled;
  }

  setAppearance(appearance: AppAppearance): void {
    this.setState({ appearance });
  }

  openSettings(): Promise<void> {
    return this.openUrl("app-settings:");
  }

  async openUrl(url: string): Promise<void> {
    this.setState({ openedUrl: url });
  }

  async hideLaunchScreen(): Promise<void> {
    this.setState({ isLaunchScreenVisible: false });
  }

  changeActivity(activity: AppActivity): void {
    this.setState({ activity });
    this.activityChanges.emit(activity);
  }

  changeReduceMotion(isEnabled: boolean): void {
    this.setState({ isReduceMotionEnabled: isEnabled });
    this.reduceMotionChanges.emit(isEnabled);
  }
}
