import { StyleSheet, View } from "react-native";
import { isUnderway } from "../../domain/progress/attemptProgress";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectSetupProgress } from "../../store/lastSetup/lastSetupSelectors";
import { selectSubscriptionStatus } from "../../store/purchase/purchaseSelectors";
import type { RootState } from "../../store/storeTypes";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { formatSecAsMiles } from "../Common/formatDistance";
import { Icon } from "../Common/Icon";

const BENEFITS = ["Unlimited focus hikes", "Every trail in every national park"];
const FAMILY_BENEFIT = "Share with your family";

function selectPitch(state: RootState): string {
  const status = selectSubscriptionStatus(state);
  if (status === "lapsed") return "Your subscription has ended. Your miles stay.";
  if (status === "freeHikeAvailable") return "Your first hike is free. Subscribe for the rest.";
  const progress = selectSetupProgress(state);
  if (!progress || !isUnderway(progress)) return "You’ve walked your free hike.";
  const miles = formatSecAsMiles(progress.distanceSec);
  return `You are ${miles} miles along ${progress.attempt.trail.name}.`;
}

export function PaywallPitch({ isFamilyShareable }: { isFamilyShareable: boolean }) {
  const isLapsed = useAppSelector(selectSubscriptionStatus) === "lapsed";
  const pitch = useAppSelector(selectPitch);
  const benefits = isFamilyShareable ? [...BENEFITS, FAMILY_BENEFIT] : BENEFITS;
  return (
    <View style={styles.container}>
      <View>
        <AppText variant="title" role="heading">
          {isLapsed ? "Welcome back" : "Keep walking"}
        </AppText>
        <AppText color="textSecondary">{pitch}</AppText>
      </View>
      {benefits.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" color="accentText" />
          <AppText style={styles.benefitText}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xl },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitText: { flex: 1 },
});
