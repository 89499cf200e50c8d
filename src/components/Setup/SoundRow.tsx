import { SOUND_NAMES } from "../../helpers/soundNames";
import { useAppSelector } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { ListRow } from "../Common/ListRow";
import { SoundThumbnail } from "../Sound/SoundThumbnail";

export function SoundRow() {
  const navigation = useRootNavigation();
  const { soundId, soundEnabled, volume } = useAppSelector(state => state.lastSetup);
  return (
    <ListRow
      icon="volume-off"
      leading={soundEnabled ? <SoundThumbnail soundId={soundId} /> : undefined}
      title={soundEnabled ? SOUND_NAMES[soundId] : "No sound"}
      subtitle={soundEnabled ? `Volume ${Math.round(volume * 100)}%` : "Choose a soundscape"}
      onPress={() => navigation.navigate("SoundPicker")}
    />
  );
}
