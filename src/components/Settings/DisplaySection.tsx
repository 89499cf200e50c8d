import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { appearanceChanged, reduceMotionChanged } from "../../store/settings/settingsSlice";
import { spacing } from "../../theme/tokens";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Section } from "../Common/Section";
import { SegmentedControl } from "../Common/SegmentedControl";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

const REDUCE_MOTION_OPTIONS = [
  { value: "system", label: "System" },
  { value: "on", label: "On" },
  { value: "off", label: "Off" },
] as const;

export function DisplaySection() {
  const dispatch = useAppDispatch();
  const { appearance, reduceMotion } = useAppSelector(state => state.settings);
  return (
    <Section title="Display">
      <ListGroup>
        <View style={styles.choice}>
          <ListRow icon="theme-light-dark" title="Appearance" subtitle="The timer is always dark" />
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={value => dispatch(appearanceChanged(value))}
          />
        </View>
        <View style={styles.choice}>
          <ListRow
            icon="motion-pause-outline"
            title="Reduce Motion"
            subtitle="A still hiker, and fades between screens"
          />
          <SegmentedControl
            label="Reduce Motion"
            options={REDUCE_MOTION_OPTIONS}
            value={reduceMotion}
            onChange={value => dispatch(reduceMotionChanged(value))}
          />
        </View>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { paddingBottom: spacing.lg },
});
