import type { HoldReason } from "../../domain/sound/playback";
import { SOUND_NAMES } from "../../helpers/soundNames";
import { useAppDispatch } from "../../hooks/useAppStore";
import { silentModeOverridden } from "../../store/sound/soundSlice";
import type { SoundId } from "../../types/sound";
import { Notice } from "../Common/Notice";

interface Props {
  soundId: SoundId;
  reason: HoldReason;
  onRetry: () => void;
}

/** Says why a sound is not playing, and offers to play it. */
export function SoundNotice({ soundId, reason, onRetry }: Props) {
  const dispatch = useAppDispatch();
  const resumeAction = { label: "Resume sound", onPress: onRetry };
  switch (reason) {
    case "outputDisconnected":
      return (
        <Notice icon="headphones-off" message="Headphones disconnected." action={resumeAction} />
      );
    case "interruption":
      return (
        <Notice icon="volume-off" message="The sound was interrupted." action={resumeAction} />
      );
    case "silentMode":
      return (
        <Notice
          icon="bell-off-outline"
          message="Silent mode is on."
          action={{ label: "Play anyway", onPress: () => dispatch(silentModeOverridden()) }}
        />
      );
    case "loadFailure":
      return (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          message={`${SOUND_NAMES[soundId]} couldn’t be played.`}
          action={{ label: "Try again", onPress: onRetry }}
        />
      );
  }
}
