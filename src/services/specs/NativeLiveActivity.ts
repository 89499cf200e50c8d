import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** The parameters are the fields of `LiveActivityContent`. */
  show(
    sessionId: string,
    trailName: string,
    plannedSec: number,
    focusedSec: number,
    percentDone: number,
    updatedAtMs: number,
    endsAtMs: number | null,
  ): Promise<void>;
  endAll(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeLiveActivity");
