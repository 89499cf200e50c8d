import { StyleSheet, View } from "react-native";
import { formatBilling, PLAN_NAMES } from "../../helpers/formatPlan";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import type { Plan } from "../../types/billing";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { SkeletonLines } from "../Common/SkeletonLines";
import { SplitRow } from "../Common/SplitRow";
import { Touchable } from "../Common/Touchable";

interface Props {
  plan: Plan;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, isSelected, disabled, onSelect }: Props) {
  const styles = useStyles(createStyles);
  const name = PLAN_NAMES[plan.period];
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${plan.displayPrice} per ${plan.period}. ${formatBilling(plan)}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        color={isSelected ? "accentText" : "textSecondary"}
        size={size.iconLg}
      />
      <View style={styles.texts}>
        <SplitRow>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="headline">
            {plan.displayPrice}
            <AppText variant="caption" color="textSecondary">{` per ${plan.period}`}</AppText>
          </AppText>
        </SplitRow>
        <AppText variant="caption" color="textSecondary">
          {formatBilling(plan)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Takes the space of a `PlanCard` while the plans load. */
export function PlanCardSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.radioSkeleton} />
      <SkeletonLines />
    </View>
  );
}

const MIN_CARD_HEIGHT = 68;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      minHeight: MIN_CARD_HEIGHT,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.lg,
      borderWidth: 2 * size.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedCard: { borderColor: colors.accent },
    texts: { flex: 1 },
    radioSkeleton: {
      width: size.iconLg,
      height: size.iconLg,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceRaised,
    },
  });
