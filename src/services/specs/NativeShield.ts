import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

type NativeShieldStatus = {
  /** Is `notDetermined` at every launch, until the system has loaded the real value. */
  authorization: "notDetermined" | "denied" | "approved";
  applicationCount: number;
  categoryCount: number;
  webDomainCount: number;
};

export interface Spec extends TurboModule {
  getStatus(): Promise<NativeShieldStatus>;
  /** Shows no prompt if the app is authorized. A refusal resolves, and removes the selection. */
  requestAuthorization(): Promise<void>;
  /** Resolves when the picker has closed. */
  presentPicker(): Promise<void>;
  /** The parameters are the fields of `ShieldRequest`. */
  apply(sessionId: string, intention: string, expiresAtMs: number | null): Promise<void>;
  clear(): Promise<void>;
  /** No event is emitted before this call. */
  startEvents(): void;
  readonly onAuthorizationChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeShield");
