import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectHoldReason, selectSessionSoundId } from "../../store/sound/soundSelectors";
import { holdReleased } from "../../store/sound/soundSlice";
import { SoundNotice } from "./SoundNotice";

/** Renders nothing unless the sound of a running session is held. */
export function SessionSoundNotice() {
  const dispatch = useAppDispatch();
  const soundId = useAppSelector(selectSessionSoundId);
  const reason = useAppSelector(selectHoldReason);
  if (!soundId || !reason) return null;
  return <SoundNotice soundId={soundId} reason={reason} onRetry={() => dispatch(holdReleased())} />;
}
