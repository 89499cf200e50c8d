import type { HapticKind, Haptics } from "../../src/services/haptics/Haptics";
import { ObservableFake } from "./ObservableFake";

export class FakeHaptics
  extends ObservableFake<{ lastKind: HapticKind | null }>
  implements Haptics
{
  constructor() {
    super({ lastKind: null });
  }

  play(kind: HapticKind): void {
    this.setState({ lastKind: kind });
  }
}
