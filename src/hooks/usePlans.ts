import { useEffect, useState } from "react";
import type { Plan } from "../types/billing";
import { useServices } from "./useServices";

export type PlansState = Plan[] | "loading" | "unreachable";

/** Loads the store's plans. They are never cached, since prices and trial eligibility change. */
export function usePlans(): { plans: PlansState; reloadPlans: () => void } {
  const { billing } = useServices();
  const [plans, setPlans] = useState<PlansState>("loading");
  const isLoading = plans === "loading";

  useEffect(() => {
    if (isLoading) billing.getPlans().then(setPlans, () => setPlans("unreachable"));
  }, [billing, isLoading]);

  return { plans, reloadPlans: () => setPlans("loading") };
}
