import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { volumeChanged } from "../../store/lastSetup/lastSetupSlice";
import { useTheme } from "../../theme/ThemeContext";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { SplitRow } from "../Common/SplitRow";

/** Changes the volume live during a drag, and stores it on release. */
export function VolumeSlider() {
  const { colors } = useTheme();
  const { soundPlayer } = useServices();
  const dispatch = useAppDispatch();
  const storedVolume = useAppSelector(state => state.lastSetup.volume);
  const [draggedVolume, setDraggedVolume] = useState<number | null>(null);

  function storeVolume(volume: number): void {
    setDraggedVolume(null);
    soundPlayer.setVolume(volume);
    dispatch(volumeChanged(volume));
  }

  function handleValueChange(volume: number): void {
    if (draggedVolume === null) {
      // VoiceOver changes the value without a drag.
      storeVolume(volume);
      return;
    }
    setDraggedVolume(volume);
    soundPlayer.setVolume(volume);
  }

  return (
    <View>
      <SplitRow>
        <AppText variant="bodyStrong">Volume</AppText>
        <AppText variant="label" color="textSecondary">
          {Math.round((draggedVolume ?? storedVolume) * 100)}%
        </AppText>
      </SplitRow>
      <View style={styles.row}>
        <Icon name="volume-low" color="textSecondary" />
        <View style={styles.track}>
          <Slider
            accessibilityLabel="Volume"
            value={storedVolume}
            step={0.01}
            tapToSeek
            onSlidingStart={setDraggedVolume}
            onValueChange={handleValueChange}
            onSlidingComplete={storeVolume}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.control}
            thumbTintColor={colors.accentText}
            style={styles.slider}
          />
        </View>
        <Icon name="volume-high" color="textSecondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  track: { flex: 1 },
  slider: { height: size.touchTarget },
});
