import type { Connectivity } from "../../src/services/connectivity/Connectivity";
import type { Unsubscribe } from "../../src/types/unsubscribe";
import { ObservableFake } from "./ObservableFake";

export class FakeConnectivity
  extends ObservableFake<{ isOnline: boolean }>
  implements Connectivity
{
  constructor() {
    super({ isOnline: true });
  }

  async isOnline(): Promise<boolean> {
    return this.state.isOnline;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.observe(({ isOnline }) => listener(isOnline));
  }
}
