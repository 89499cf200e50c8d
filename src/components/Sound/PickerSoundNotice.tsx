import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectPreview } from "../../store/sound/soundSelectors";
import { previewRequested } from "../../store/sound/soundSlice";
import { SessionSoundNotice } from "./SessionSoundNotice";
import { SoundNotice } from "./SoundNotice";

/** Explains a preview that cannot play or, with no preview, a session's sound that is held. */
export function PickerSoundNotice() {
  const dispatch = useAppDispatch();
  const preview = useAppSelector(selectPreview);
  if (!preview) return <SessionSoundNotice />;
  const { soundId, status } = preview;
  if (status === "starting" || status === "playing") return null;
  return (
    <SoundNotice
      soundId={soundId}
      reason={status}
      onRetry={() => dispatch(previewRequested(soundId))}
    />
  );
}
