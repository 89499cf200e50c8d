import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { PlansState } from "../../hooks/usePlans";
import { spacing } from "../../theme/tokens";
import type { Plan } from "../../types/billing";
import { Card } from "../Common/Card";
import { ListRow } from "../Common/ListRow";
import { LoadingView } from "../Common/LoadingView";
import { Illustration, type IllustrationName } from "../Illustration/Illustration";
import { PlanCard, PlanCardSkeleton } from "./PlanCard";

const ILLUSTRATION_SIZE = 80;

interface Props {
  plans: PlansState;
  selectedPlan: Plan | undefined;
  disabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ plans, selectedPlan, disabled, onSelect }: Props) {
  if (plans === "loading") {
    return (
      <LoadingView label="Loading plans" style={styles.list}>
        <PlanCardSkeleton />
        <PlanCardSkeleton />
      </LoadingView>
    );
  }
  if (plans === "unreachable") {
    const message = "The App Store couldn’t be reached. Check your connection.";
    return <PlansUnavailable illustration="offline" message={message} />;
  }
  if (plans.length === 0) {
    const message = "The App Store has no plans to offer right now.";
    return <PlansUnavailable illustration="unavailable" message={message} />;
  }
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {plans.map(plan => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onSelect={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

function PlansUnavailable(props: { illustration: IllustrationName; message: string }) {
  useAnnouncement(props.message);
  return (
    <Card style={styles.unavailableCard}>
      <ListRow
        leading={<Illustration name={props.illustration} size={ILLUSTRATION_SIZE} />}
        title="Plans aren’t available"
        subtitle={props.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  unavailableCard: { paddingVertical: spacing.xs },
});
