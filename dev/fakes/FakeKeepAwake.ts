import type { KeepAwake } from "../../src/services/keepAwake/KeepAwake";
import { ObservableFake } from "./ObservableFake";

export class FakeKeepAwake extends ObservableFake<{ isEnabled: boolean }> implements KeepAwake {
  constructor() {
    super({ isEnabled: false });
  }

  setEnabled(isEnabled: boolean): void {
    this.setState({ isEnabled });
  }
}
