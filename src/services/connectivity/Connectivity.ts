import type { Unsubscribe } from "../../types/unsubscribe";

export interface Connectivity {
  /** Resolves true while the state is unknown, so that a request is still attempted. */
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
