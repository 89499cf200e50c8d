import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatRenewal } from "../../helpers/formatPlan";
import type { Billing } from "../../hooks/useBilling";
import { usePlans } from "../../hooks/usePlans";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { IconButton } from "../Common/IconButton";
import { SceneScreen } from "../Common/SceneScreen";
import { ParkScene } from "../Scene/ParkScene";
import { BillingNotice } from "./BillingNotice";
import { PaywallLinks } from "./PaywallLinks";
import { PaywallPitch } from "./PaywallPitch";
import { PlanList } from "./PlanList";

/** Its sun is on the left, clear of the Close button. */
const SCENE_PARK_ID = "yose";
/** Lower than a `SceneHero`, so that both plans show without scrolling. */
const SCENE_HEIGHT_FRACTION = 0.26;

export function PlanOffer({ billing, onClose }: { billing: Billing; onClose: () => void }) {
  const insets = useSafeAreaInsets();
  const sceneHeight = insets.top + Math.round(useWindowDimensions().height * SCENE_HEIGHT_FRACTION);
  const { plans, reloadPlans } = usePlans();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const loadedPlans = Array.isArray(plans) ? plans : [];
  const plan =
    loadedPlans.find(({ productId }) => productId === selectedProductId) ?? loadedPlans[0];

  function renderAction() {
    if (!plan) {
      const isLoading = plans === "loading";
      const label = isLoading ? "Loading plans" : "Try again";
      return <Button label={label} isLoading={isLoading} onPress={reloadPlans} />;
    }
    return (
      <>
        <Button
          label={plan.freeTrial ? "Start free trial" : "Subscribe"}
          isLoading={billing.runningTaskName === "purchase"}
          disabled={billing.runningTaskName === "restore"}
          onPress={() => billing.purchase(plan.productId)}
        />
        <AppText variant="label" align="center" style={styles.renewal}>
          {formatRenewal(plan)}
        </AppText>
      </>
    );
  }

  return (
    <SceneScreen
      scene={
        <ParkScene
          parkId={SCENE_PARK_ID}
          height={sceneHeight}
          overlayHeight={insets.top}
          hiker="standing">
          <View style={[styles.closeButton, { marginTop: insets.top }]}>
            <IconButton variant="scene" icon="close" label="Close" onPress={onClose} />
          </View>
        </ParkScene>
      }
      footer={
        <>
          <BillingNotice outcome={billing.outcome} />
          <View>
            {renderAction()}
            <PaywallLinks billing={billing} />
          </View>
        </>
      }>
      <PaywallPitch isFamilyShareable={plan?.isFamilyShareable ?? false} />
      <PlanList
        plans={plans}
        selectedPlan={plan}
        disabled={billing.runningTaskName !== null}
        onSelect={({ productId }) => setSelectedProductId(productId)}
      />
      {plan && (
        <AppText variant="footnote" color="textSecondary" align="center">
          Billed to your Apple Account. It renews automatically unless you cancel in Settings at
          least 24 hours before the next charge.
        </AppText>
      )}
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignItems: "flex-end", paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  renewal: { marginTop: spacing.sm },
});
