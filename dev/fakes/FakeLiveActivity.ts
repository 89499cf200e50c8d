import type {
  LiveActivity,
  LiveActivityContent,
} from "../../src/services/liveActivity/LiveActivity";
import { ObservableFake } from "./ObservableFake";

interface FakeLiveActivityState {
  content: LiveActivityContent | null;
  startCount: number;
  isEnabled: boolean;
  failsToShow: boolean;
}

export class FakeLiveActivity
  extends ObservableFake<FakeLiveActivityState>
  implements LiveActivity
{
  constructor() {
    super({ content: null, startCount: 0, isEnabled: true, failsToShow: false });
  }

  async show(content: LiveActivityContent): Promise<void> {
    if (!this.state.isEnabled) return;
    if (this.state.failsToShow) throw new Error("FakeLiveActivity: failsToShow is true");
    const isNew = this.state.content?.sessionId !== content.sessionId;
    this.setState({ content, startCount: this.state.startCount + (isNew ? 1 : 0) });
  }

  async endAll(): Promise<void> {
    this.setState({ content: null });
  }
}
