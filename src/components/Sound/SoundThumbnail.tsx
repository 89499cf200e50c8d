import { StyleSheet, View } from "react-native";
import { radius, size } from "../../theme/tokens";
import type { SoundId } from "../../types/sound";
import { SoundArtwork } from "./SoundArtwork";

export function SoundThumbnail({ soundId }: { soundId: SoundId }) {
  return (
    <View style={styles.frame}>
      <SoundArtwork soundId={soundId} height={size.touchTarget} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: size.touchTarget, overflow: "hidden", borderRadius: radius.sm },
});
