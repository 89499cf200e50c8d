import type { Spec } from "../specs/NativeLiveActivity";
import type { LiveActivity } from "./LiveActivity";

export function createDeviceLiveActivity(native: Spec): LiveActivity {
  return {
    show: content =>
      native.show(
        content.sessionId,
        content.trailName,
        content.plannedSec,
        content.focusedSec,
        content.percentDone,
        content.updatedAtMs,
        content.endsAtMs,
      ),
    endAll: () => native.endAll(),
  };
}
