import { StyleSheet, View } from "react-native";
import type { Billing } from "../../hooks/useBilling";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { useSystemLinks } from "../../hooks/useSystemLinks";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { FieldError } from "../Common/FieldError";
import { Touchable } from "../Common/Touchable";

/** Apple's standard license agreement for App Store apps. */
const TERMS_URL = "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";

export function PaywallLinks({ billing }: { billing: Billing }) {
  const navigation = useRootNavigation();
  const links = useSystemLinks();
  return (
    <>
      <View style={styles.row}>
        <SmallLink
          label={billing.runningTaskName === "restore" ? "Restoring…" : "Restore"}
          disabled={billing.runningTaskName !== null}
          onPress={billing.restore}
        />
        <SmallLink label="Terms" onPress={() => links.openUrl(TERMS_URL)} />
        <SmallLink label="Privacy" onPress={() => navigation.navigate("Privacy")} />
      </View>
      {links.errorMessage && <FieldError message={links.errorMessage} />}
    </>
  );
}

function SmallLink(props: { label: string; onPress: () => void; disabled?: boolean }) {
  const { label, ...touchableProps } = props;
  return (
    <Touchable aria-label={label} style={styles.link} {...touchableProps}>
      <AppText variant="labelStrong" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.xl },
  link: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
