import type { FreeTrial, Plan } from "../types/billing";
import { formatCount } from "./formatQuantity";

export const PLAN_NAMES = { month: "Monthly", year: "Yearly" };

/** "1 week free", "3 days free" */
function formatFreeTrial({ unit, unitCount }: FreeTrial): string {
  return `${formatCount(unitCount, unit)} free`;
}

/** "1 week free, then billed yearly", "Billed monthly" */
export function formatBilling({ period, freeTrial }: Plan): string {
  const frequency = PLAN_NAMES[period].toLowerCase();
  return freeTrial
    ? `${formatFreeTrial(freeTrial)}, then billed ${frequency}`
    : `Billed ${frequency}`;
}

/** "1 week free, then $19.99 a year until you cancel." */
export function formatRenewal({ period, displayPrice, freeTrial }: Plan): string {
  const lead = freeTrial ? `${formatFreeTrial(freeTrial)}, then` : "Renews at";
  return `${lead} ${displayPrice} a ${period} until you cancel.`;
}
