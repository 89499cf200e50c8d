import type { ShieldStatus } from "../../types/shield";
import type { Unsubscribe } from "../../types/unsubscribe";

export interface ShieldRequest {
  sessionId: string;
  /** Shown on the shield screen. */
  intention: string;
  /** When the monitor extension lifts the shield; null while the session is paused. */
  expiresAtMs: number | null;
}

export interface Shield {
  getStatus(): Promise<ShieldStatus>;
  /** Shows the system prompt. A refusal resolves with the resulting status. */
  requestAuthorization(): Promise<ShieldStatus>;
  /** Shows the system's app picker and resolves when it closes. */
  presentPicker(): Promise<ShieldStatus>;
  /** Applies or updates the shield. Rejects, with no shield in place, if it cannot be scheduled. */
  apply(request: ShieldRequest): Promise<void>;
  clear(): Promise<void>;
  /** Reports authorization changes, including the end of `checking`. */
  subscribe(listener: (status: ShieldStatus) => void): Unsubscribe;
}
