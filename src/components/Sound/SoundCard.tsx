import { StyleSheet, View } from "react-native";
import { SOUND_ARTWORK_ASPECT_RATIO } from "../../assets/illustrations/soundIllustrationParts";
import { isPreviewActive } from "../../domain/sound/playback";
import { SOUND_DESCRIPTIONS, SOUND_NAMES } from "../../helpers/soundNames";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { soundSelected } from "../../store/lastSetup/lastSetupSlice";
import { selectEnabledSoundId, selectPreview } from "../../store/sound/soundSelectors";
import { previewRequested, previewStopped } from "../../store/sound/soundSlice";
import { spacing } from "../../theme/tokens";
import type { SoundId } from "../../types/sound";
import { IconButton } from "../Common/IconButton";
import { PreviewProgress } from "./PreviewProgress";
import { SoundArtwork } from "./SoundArtwork";
import { SoundChoice } from "./SoundChoice";

export function SoundCard({ soundId, width }: { soundId: SoundId; width: number }) {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => selectEnabledSoundId(state) === soundId);
  const preview = useAppSelector(state => {
    const currentPreview = selectPreview(state);
    return currentPreview?.soundId === soundId ? currentPreview : null;
  });
  const isPreviewing = isPreviewActive(preview);
  const name = SOUND_NAMES[soundId];
  const artworkHeight = width / SOUND_ARTWORK_ASPECT_RATIO;
  return (
    <View style={{ width }}>
      <SoundChoice
        name={name}
        description={SOUND_DESCRIPTIONS[soundId]}
        isSelected={isSelected}
        onSelect={() => dispatch(soundSelected(soundId))}>
        <SoundArtwork soundId={soundId} height={artworkHeight} />
      </SoundChoice>
      {/* A sibling of the choice: VoiceOver cannot reach a button inside another control. */}
      <View style={[styles.overlay, { height: artworkHeight }]}>
        <View style={styles.previewButton}>
          <IconButton
            variant="scene"
            icon={isPreviewing ? "stop" : "play"}
            label={isPreviewing ? `Stop preview of ${name}` : `Preview ${name}`}
            onPress={() => dispatch(isPreviewing ? previewStopped() : previewRequested(soundId))}
          />
        </View>
        {preview?.status === "playing" && <PreviewProgress label={`Preview of ${name}`} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    width: "100%",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  previewButton: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
