import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../components/Common/AppText";
import { IconTile } from "../components/Common/IconTile";
import { Screen } from "../components/Common/Screen";
import { ScreenHeader } from "../components/Common/ScreenHeader";
import { PickerSoundNotice } from "../components/Sound/PickerSoundNotice";
import { SoundCard } from "../components/Sound/SoundCard";
import { SoundChoice } from "../components/Sound/SoundChoice";
import { VolumeSlider } from "../components/Sound/VolumeSlider";
import { PREVIEW_DURATION_MS } from "../domain/sound/playback";
import { useAppDispatch, useAppSelector } from "../hooks/useAppStore";
import { soundEnabledChanged } from "../store/lastSetup/lastSetupSlice";
import { leaveSoundPicker } from "../store/sound/soundThunks";
import { spacing } from "../theme/tokens";
import { SOUND_IDS } from "../types/sound";

/** Above this scale a sound's name no longer fits half of the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export function SoundPickerScreen() {
  const dispatch = useAppDispatch();
  const soundEnabled = useAppSelector(state => state.lastSetup.soundEnabled);
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * spacing.lg;
  const cardWidth =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE
      ? contentWidth
      : Math.floor((contentWidth - spacing.md) / 2);

  useFocusEffect(useCallback(() => () => dispatch(leaveSoundPicker()), [dispatch]));

  return (
    <Screen
      header={<ScreenHeader title="Sound" />}
      footer={
        <>
          <PickerSoundNotice />
          <VolumeSlider />
        </>
      }>
      <AppText variant="caption" color="textSecondary" align="center">
        Tap a sound to choose it, or play a {PREVIEW_DURATION_MS / 1000}-second preview.
      </AppText>
      <View role="radiogroup" aria-label="Sounds" style={styles.grid}>
        <SoundChoice
          name="No sound"
          description="Silence, or your own music"
          isSelected={!soundEnabled}
          onSelect={() => dispatch(soundEnabledChanged(false))}
          style={styles.noSound}>
          <IconTile icon="volume-off" />
        </SoundChoice>
        {SOUND_IDS.map(soundId => (
          <SoundCard key={soundId} soundId={soundId} width={cardWidth} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  noSound: {
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
  },
});
