import type { SoundId } from "../../types/sound";

export const PREVIEW_DURATION_MS = 10_000;

/** Why the sound of a running session is not playing although it is enabled. */
export type HoldReason = "outputDisconnected" | "interruption" | "silentMode" | "loadFailure";

/** The hold reasons that can prevent playback from starting. */
export type StartFailure = Extract<HoldReason, "silentMode" | "loadFailure">;

export interface Preview {
  soundId: SoundId;
  status: "starting" | "playing" | StartFailure;
}

export interface PlaybackRequest {
  soundId: SoundId;
  source: "preview" | "session";
}

interface PlaybackInputs {
  preview: Preview | null;
  /** Null unless a session is running with sound enabled. */
  sessionSoundId: SoundId | null;
  holdReason: HoldReason | null;
}

export function isPreviewActive(preview: Preview | null): boolean {
  return preview?.status === "starting" || preview?.status === "playing";
}

/** Returns what should be audible. A preview takes precedence over the session's sound. */
export function getPlaybackRequest(inputs: PlaybackInputs): PlaybackRequest | null {
  const { preview, sessionSoundId, holdReason } = inputs;
  if (preview && isPreviewActive(preview)) {
    return { soundId: preview.soundId, source: "preview" };
  }
  if (sessionSoundId && !holdReason) {
    return { soundId: sessionSoundId, source: "session" };
  }
  return null;
}
