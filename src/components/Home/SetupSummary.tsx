import { StyleSheet, View } from "react-native";
import { formatShieldSelection } from "../../helpers/formatQuantity";
import { SOUND_NAMES } from "../../helpers/soundNames";
import { useAppSelector } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { selectShieldAvailability } from "../../store/device/deviceSelectors";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Tag } from "../Common/Tag";

export function SetupSummary() {
  const navigation = useRootNavigation();
  const setup = useAppSelector(state => state.lastSetup);
  const shieldSelection = useAppSelector(state => state.device.shieldStatus.selection);
  const isShieldReady = useAppSelector(selectShieldAvailability) === "ready";
  const intention = setup.intention.trim();
  return (
    <View style={styles.container}>
      <View style={styles.intentionRow}>
        <AppText
          variant="headline"
          color={intention ? "text" : "textSecondary"}
          numberOfLines={4}
          style={styles.intention}>
          {intention || "No intention yet"}
        </AppText>
        <Button
          variant="link"
          label="Change setup"
          onPress={() => navigation.navigate("SessionSetup")}
        />
      </View>
      <View style={styles.tags}>
        <Tag icon="timer-outline" label={`${setup.plannedMin} min`} />
        {setup.soundEnabled ? (
          <Tag icon="waves" label={SOUND_NAMES[setup.soundId]} />
        ) : (
          <Tag icon="volume-off" label="No sound" />
        )}
        {setup.shieldOn && isShieldReady && (
          <Tag icon="shield-check-outline" label={formatShieldSelection(shieldSelection)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm },
  intentionRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  intention: { flexGrow: 1, flexBasis: "50%", paddingVertical: spacing.sm },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
