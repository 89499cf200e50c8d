export type CancelTimer = () => void;

export interface Clock {
  getNowMs(): number;
  /** Returns the device's offset from UTC at `timeMs`: -300 in New York in winter. */
  getUtcOffsetMin(timeMs: number): number;
  /**
   * Calls `callback` once, up to a tenth of `delayMs` late (the leeway of `dispatch_after`).
   * The timer keeps running in the background while sound plays.
   */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
