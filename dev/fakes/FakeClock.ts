import { tzOffset } from "@date-fns/tz";
import type { CancelTimer, Clock } from "../../src/services/clock/Clock";

interface Timer {
  callback: () => void;
  dueElapsedMs: number;
}

/** A clock for tests, which moves only when told to. As on iOS, timers ignore the wall clock. */
export class FakeClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(
    private nowMs: number,
    public timeZone = "UTC",
  ) {}

  getNowMs(): number {
    return this.nowMs;
  }

  getUtcOffsetMin(timeMs: number): number {
    return tzOffset(this.timeZone, new Date(timeMs));
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { callback, dueElapsedMs: this.elapsedMs + delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Moves the wall clock and runs no timer, as for a suspended app or a change in Settings. */
  setNowMs(nowMs: number): void {
    this.nowMs = nowMs;
  }

  /** Lets `durationMs` pass, running each timer at its time. */
  advance(durationMs: number): void {
    const endElapsedMs = this.elapsedMs + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((a, b) => a.dueElapsedMs - b.dueElapsedMs);
      if (!timer || timer.dueElapsedMs > endElapsedMs) break;
      this.moveTo(timer.dueElapsedMs);
      this.timers.delete(timer);
      timer.callback();
    }
    this.moveTo(endElapsedMs);
  }

  /** Drops all timers, as the termination of the app does. */
  clearTimers(): void {
    this.timers.clear();
  }

  private moveTo(elapsedMs: number): void {
    this.nowMs += elapsedMs - this.elapsedMs;
    this.elapsedMs = elapsedMs;
  }
}
