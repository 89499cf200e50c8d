import type { CancelTimer, Clock } from "../../src/services/clock/Clock";
import { ObservableFake } from "./ObservableFake";

/** The real clock plus an offset, with which the dev panel skips time. */
export class OffsetClock extends ObservableFake<{ offsetMs: number }> implements Clock {
  constructor() {
    super({ offsetMs: 0 });
  }

  getNowMs(): number {
    return Date.now() + this.state.offsetMs;
  }

  getUtcOffsetMin(timeMs: number): number {
    return -new Date(timeMs).getTimezoneOffset();
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  }

  skip(durationMs: number): void {
    this.setState({ offsetMs: this.state.offsetMs + durationMs });
  }
}
