import { createEmitter } from "../../src/helpers/createEmitter";
import type { Clock } from "../../src/services/clock/Clock";
import type { Shield, ShieldRequest } from "../../src/services/shield/Shield";
import type { ShieldAuthorization, ShieldStatus } from "../../src/types/shield";
import { ObservableFake } from "./ObservableFake";

interface FakeShieldState {
  authorization: ShieldAuthorization;
  applicationCount: number;
  /** The user's answer to the system prompt. */
  promptResult: "approved" | "denied";
  /** The number of apps that the user chooses in the picker. */
  pickerApplicationCount: number;
  failsToAuthorize: boolean;
  failsToPresentPicker: boolean;
  failsToApply: boolean;
  request: ShieldRequest | null;
}

export class FakeShield extends ObservableFake<FakeShieldState> implements Shield {
  private readonly updates = createEmitter<ShieldStatus>();
  readonly subscribe = this.updates.subscribe;

  constructor(private readonly clock: Clock) {
    super({
      authorization: "notDetermined",
      applicationCount: 0,
      promptResult: "approved",
      pickerApplicationCount: 6,
      failsToAuthorize: false,
      failsToPresentPicker: false,
      failsToApply: false,
      request: null,
    });
  }

  /** False from `expiresAtMs` on, when the monitor extension lifts the shield without the app. */
  isShielding(): boolean {
    const { request } = this.state;
    return request !== null && this.clock.getNowMs() < (request.expiresAtMs ?? Infinity);
  }

  async getStatus(): Promise<ShieldStatus> {
    return this.createStatus();
  }

  async requestAuthorization(): Promise<ShieldStatus> {
    if (this.state.failsToAuthorize) throw new Error("FakeShield: failsToAuthorize is true");
    this.changeAuthorization(this.state.promptResult);
    return this.createStatus();
  }

  async presentPicker(): Promise<ShieldStatus> {
    if (this.state.failsToPresentPicker)
      throw new Error("FakeShield: failsToPresentPicker is true");
    this.setState({ applicationCount: this.state.pickerApplicationCount });
    return this.createStatus();
  }

  async apply(request: ShieldRequest): Promise<void> {
    this.setState({ request: this.state.failsToApply ? null : request });
    if (this.state.failsToApply) throw new Error("FakeShield: failsToApply is true");
  }

  async clear(): Promise<void> {
    this.setState({ request: null });
  }

  /** Simulates a change in the Settings app. A revocation voids the selection and the shield. */
  changeAuthorization(authorization: ShieldAuthorization): void {
    const isRevocation = this.state.authorization === "approved" && authorization !== "approved";
    this.setState({ authorization, ...(isRevocation && { applicationCount: 0, request: null }) });
    this.updates.emit(this.createStatus());
  }

  private createStatus(): ShieldStatus {
    const { authorization, applicationCount } = this.state;
    return { authorization, selection: { applicationCount, categoryCount: 0, webDomainCount: 0 } };
  }
}
