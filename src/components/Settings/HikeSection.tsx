import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { keepAwakeChanged } from "../../store/settings/settingsSlice";
import { spacing } from "../../theme/tokens";
import { ListGroup } from "../Common/ListGroup";
import { Section } from "../Common/Section";
import { SwitchRow } from "../Common/SwitchRow";
import { ShieldToggleRow } from "../Shield/ShieldToggleRow";
import { VolumeSlider } from "../Sound/VolumeSlider";
import { NotificationRow } from "./NotificationRow";

export function HikeSection() {
  const dispatch = useAppDispatch();
  const keepAwake = useAppSelector(state => state.settings.keepAwake);
  return (
    <Section title="During a hike">
      <ListGroup>
        <ShieldToggleRow isAlwaysExpanded />
        <NotificationRow />
        <SwitchRow
          icon="cellphone"
          title="Keep screen awake"
          subtitle="While the timer runs"
          value={keepAwake}
          onChange={value => dispatch(keepAwakeChanged(value))}
        />
        <View style={styles.volume}>
          <VolumeSlider />
        </View>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  volume: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
