import { createEmitter } from "../../src/helpers/createEmitter";
import type { Unsubscribe } from "../../src/types/unsubscribe";

/** Holds a fake's switches and contents. Tests read `state`; the dev panel observes it. */
export class ObservableFake<State> {
  state: State;
  private readonly stateEmitter = createEmitter<State>();

  constructor(private readonly initialState: State) {
    this.state = initialState;
  }

  setState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    this.stateEmitter.emit(this.state);
  }

  reset(): void {
    this.setState(this.initialState);
  }

  observe(listener: (state: State) => void): Unsubscribe {
    return this.stateEmitter.subscribe(listener);
  }
}
