import type { SubscriptionStatus } from "../../domain/entitlement/subscriptionStatus";
import { formatDate } from "../../helpers/formatDate";
import { useAppSelector } from "../../hooks/useAppStore";
import { useBilling } from "../../hooks/useBilling";
import { useClockValue } from "../../hooks/useClockValue";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { selectSubscriptionStatus } from "../../store/purchase/purchaseSelectors";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Section } from "../Common/Section";
import { BillingNotice } from "../Paywall/BillingNotice";

const STATUS_TEXTS: Record<SubscriptionStatus, { title: string; subtitle: string }> = {
  active: { title: "Subscribed", subtitle: "Unlimited hikes" },
  lapsed: { title: "See plans", subtitle: "Your subscription has ended" },
  freeHikeAvailable: { title: "See plans", subtitle: "Not subscribed. Your first hike is free." },
  freeHikeUsed: { title: "See plans", subtitle: "Not subscribed. Your free hike is used." },
};

export function SubscriptionSection() {
  const navigation = useRootNavigation();
  const billing = useBilling();
  const status = useAppSelector(selectSubscriptionStatus);
  const expiresAt = useAppSelector(state => state.entitlement.expiresAt);
  // During a grace period `expiresAt` is in the past, and would read as a lapse.
  const subtitle = useClockValue(nowMs =>
    status === "active" && expiresAt !== null && Date.parse(expiresAt) > nowMs
      ? `Current period ends ${formatDate(expiresAt)}`
      : STATUS_TEXTS[status].subtitle,
  );
  return (
    <Section title="Subscription">
      <ListGroup>
        <ListRow
          icon={status === "active" ? "check-decagram-outline" : "hiking"}
          title={STATUS_TEXTS[status].title}
          subtitle={subtitle}
          onPress={() => navigation.navigate("Paywall", { startsHike: false })}
        />
        <ListRow
          icon="credit-card-outline"
          title="Manage subscription"
          isLoading={billing.runningTaskName === "manage"}
          onPress={billing.manage}
        />
        <ListRow
          icon="restore"
          title="Restore purchases"
          isLoading={billing.runningTaskName === "restore"}
          onPress={billing.restore}
        />
      </ListGroup>
      <BillingNotice outcome={billing.outcome} />
    </Section>
  );
}
