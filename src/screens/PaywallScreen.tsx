import { Button } from "../components/Common/Button";
import { BillingNotice } from "../components/Paywall/BillingNotice";
import { PaywallStatus } from "../components/Paywall/PaywallStatus";
import { PlanOffer } from "../components/Paywall/PlanOffer";
import { useAppSelector } from "../hooks/useAppStore";
import { useBilling } from "../hooks/useBilling";
import { useGoBack } from "../hooks/useGoBack";
import { useStartHike } from "../hooks/useStartHike";
import { useStartWhenEntitled } from "../hooks/useStartWhenEntitled";
import type { RootScreenProps } from "../types/navigation";

export function PaywallScreen({ route }: RootScreenProps<"Paywall">) {
  const { startsHike } = route.params;
  const goBack = useGoBack();
  const billing = useBilling();
  const { startHike, isStarting } = useStartHike();
  const isSubscribed = useAppSelector(state => state.entitlement.active);
  useStartWhenEntitled(startsHike);

  if (isSubscribed) {
    return (
      <PaywallStatus
        illustration="subscribed"
        title="You’re subscribed"
        message="Every trail is open to you, for as many hikes as you like."
        // A start in flight cannot be cancelled, and must not surprise a user who has left.
        isCloseDisabled={isStarting}
        onClose={goBack}>
        <BillingNotice outcome={billing.outcome === "manageFailed" ? billing.outcome : null} />
        {startsHike ? (
          <Button label="Start hike" icon="hiking" isLoading={isStarting} onPress={startHike} />
        ) : (
          <>
            <Button label="Done" onPress={goBack} />
            <Button variant="link" label="Manage subscription" onPress={billing.manage} />
          </>
        )}
      </PaywallStatus>
    );
  }
  if (billing.outcome === "pending") {
    return (
      <PaywallStatus
        illustration="pending"
        title="Waiting for approval"
        message="Your purchase needs approval from a family organizer or your bank. Hikes unlock as soon as it’s approved, and you don’t have to wait here."
        onClose={goBack}>
        <Button label="Done" onPress={goBack} />
        <Button variant="link" label="Back to plans" onPress={billing.clearOutcome} />
      </PaywallStatus>
    );
  }
  return <PlanOffer billing={billing} onClose={goBack} />;
}
