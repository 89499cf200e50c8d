import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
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
import { useGridLayout } from "../hooks/useGridLayout";
import { soundEnabledChanged } from "../store/lastSetup/lastSetupSlice";
import { leaveSoundPicker } from "../store/sound/soundThunks";
import { spacing } from "../theme/tokens";
import { SOUND_IDS } from "../types/sound";

/** At a font scale of 1, the width at which the longest word of a sound's name fits. */
const MIN_CARD_WIDTH = 116;

export function SoundPickerScreen() {
  const dispatch = useAppDispatch();
  const soundEnabled = useAppSelector(state => state.lastSetup.soundEnabled);
  const { cardWidth } = useGridLayout(MIN_CARD_WIDTH);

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
