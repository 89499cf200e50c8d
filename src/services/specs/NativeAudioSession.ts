import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
  isOutputBuiltInSpeaker(): Promise<boolean>;
  /** Plays 500 ms of silence as a system sound and resolves with the elapsed milliseconds. */
  playSilentClip(): Promise<number>;
  /** No event is emitted before this call. */
  startEvents(): void;
  readonly onOutputDisconnected: CodegenTypes.EventEmitter<void>;
  readonly onInterruptionBegan: CodegenTypes.EventEmitter<void>;
  /** The value is true if the system recommends resuming playback. */
  readonly onInterruptionEnded: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeAudioSession");
