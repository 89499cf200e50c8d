export interface LiveActivityContent {
  sessionId: string;
  trailName: string;
  plannedSec: number;
  /** The focused time at `updatedAtMs`. */
  focusedSec: number;
  /** The integer percentage of the session that is done at `updatedAtMs`. */
  percentDone: number;
  updatedAtMs: number;
  /** The scheduled end of a running session; null while it is paused. */
  endsAtMs: number | null;
}

export interface LiveActivity {
  /**
   * Updates the activity of `content.sessionId`, or starts one, and ends all others.
   * Resolves without effect if the user has disabled Live Activities. Rejects if ActivityKit throws.
   */
  show(content: LiveActivityContent): Promise<void>;
  /** Ends every activity of the app, including those of an earlier process. */
  endAll(): Promise<void>;
}
