import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SOUND_ARTWORK_ASPECT_RATIO } from "../../assets/illustrations/soundIllustrationParts";
import { soundIllustrations } from "../../assets/illustrations/soundIllustrations";
import type { SoundId } from "../../types/sound";
import { EmblemView } from "../Illustration/EmblemView";

interface Props {
  soundId: SoundId;
  height: number;
}

/** Draws a sound's illustration, centered and cropped to the width of its parent. */
export const SoundArtwork = memo(function SoundArtwork({ soundId, height }: Props) {
  return (
    <View style={[styles.frame, { height }]}>
      <EmblemView emblem={soundIllustrations[soundId]} size={height * SOUND_ARTWORK_ASPECT_RATIO} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: "center", overflow: "hidden" },
});
