import { useRef, useState } from "react";
import { View } from "react-native";
import { SOUND_NAMES } from "../../helpers/soundNames";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { soundEnabledChanged } from "../../store/lastSetup/lastSetupSlice";
import { selectHoldReason } from "../../store/sound/soundSelectors";
import { Button } from "../Common/Button";
import { Divider } from "../Common/Divider";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { Sheet } from "../Common/Sheet";
import { SwitchRow } from "../Common/SwitchRow";
import { SoundThumbnail } from "./SoundThumbnail";
import { VolumeSlider } from "./VolumeSlider";

/** The speaker button of Active Session, and its sheet with mute, volume and a change of sound. */
export function SessionSoundButton() {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const soundId = useAppSelector(state => state.lastSetup.soundId);
  const soundEnabled = useAppSelector(state => state.lastSetup.soundEnabled);
  const isHeld = useAppSelector(selectHoldReason) !== null;
  const [isOpen, setIsOpen] = useState(false);
  const opensPicker = useRef(false);

  function openSheet(): void {
    opensPicker.current = false;
    setIsOpen(true);
  }

  function handleChangeSound(): void {
    opensPicker.current = true;
    setIsOpen(false);
  }

  function handleClosed(): void {
    if (opensPicker.current) navigation.navigate("SoundPicker");
  }

  return (
    <>
      <IconButton
        variant="scene"
        icon={soundEnabled && !isHeld ? "volume-high" : "volume-off"}
        label={`Sound, ${soundEnabled ? SOUND_NAMES[soundId] : "muted"}`}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title="Sound" onClose={() => setIsOpen(false)} onClosed={handleClosed}>
        <View>
          <ListRow
            leading={<SoundThumbnail soundId={soundId} />}
            title={SOUND_NAMES[soundId]}
            subtitle="Change sound"
            onPress={handleChangeSound}
          />
          <Divider />
          <SwitchRow
            icon="volume-off"
            title="Mute"
            value={!soundEnabled}
            onChange={isMuted => dispatch(soundEnabledChanged(!isMuted))}
          />
          <Divider />
        </View>
        <VolumeSlider />
        <Button label="Done" variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
