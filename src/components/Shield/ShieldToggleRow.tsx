import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useSystemLinks } from "../../hooks/useSystemLinks";
import { shieldOnChanged } from "../../store/lastSetup/lastSetupSlice";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { FieldError } from "../Common/FieldError";
import { SwitchRow } from "../Common/SwitchRow";
import { useShieldSetup } from "./useShieldSetup";

interface Props {
  /** Shows the hint and the actions while the toggle is off too. */
  isAlwaysExpanded?: boolean;
}

export function ShieldToggleRow({ isAlwaysExpanded = false }: Props) {
  const dispatch = useAppDispatch();
  const shield = useShieldSetup();
  const links = useSystemLinks();
  const isDenied = shield.availability === "denied";
  const isOn = useAppSelector(state => state.lastSetup.shieldOn) && !isDenied;
  const errorMessage = shield.errorMessage ?? links.errorMessage;
  const isExpanded = isAlwaysExpanded || isOn || isDenied || errorMessage !== null;
  return (
    <View>
      <SwitchRow
        icon={shield.hint ? "shield-alert-outline" : "shield-check-outline"}
        title="Shield distracting apps"
        subtitle={shield.status}
        value={isOn}
        disabled={isDenied || shield.availability === "checking"}
        onChange={value => (value ? shield.turnOn() : dispatch(shieldOnChanged(false)))}
      />
      {isExpanded && shield.actionLabel && (
        <View style={styles.detail}>
          {errorMessage && <FieldError message={errorMessage} />}
          {!errorMessage && shield.hint && (
            <AppText variant="label" color="reward">
              {shield.hint}
            </AppText>
          )}
          <View style={styles.actions}>
            {isDenied && (
              <Button variant="link" label="Open Settings" onPress={links.openSettings} />
            )}
            <Button variant="link" label={shield.actionLabel} onPress={shield.chooseApps} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligned with the title of the row above.
  detail: { marginTop: -spacing.sm, paddingLeft: size.touchTarget + spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
});
