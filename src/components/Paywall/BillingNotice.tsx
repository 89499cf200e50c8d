import type { ComponentProps } from "react";
import type { BillingOutcome } from "../../store/purchase/purchaseThunks";
import { Notice } from "../Common/Notice";

const ERROR = { tone: "error", icon: "alert-circle-outline" } as const;

/** A purchase that succeeded or is pending has a view of its own. */
const NOTICES: Partial<Record<BillingOutcome, ComponentProps<typeof Notice>>> = {
  cancelled: { icon: "information-outline", message: "Purchase cancelled. Nothing was charged." },
  failed: {
    ...ERROR,
    message: "The purchase didn’t go through. Check your connection and payment method.",
  },
  restored: { icon: "check-circle-outline", message: "Your subscription is restored." },
  nothingToRestore: {
    icon: "information-outline",
    message: "This Apple Account has no active subscription to restore.",
  },
  restoreFailed: {
    ...ERROR,
    message: "The App Store couldn’t be reached. Check your connection and restore again.",
  },
  manageFailed: {
    ...ERROR,
    message: "Your subscriptions couldn’t be opened. Find them in Settings, under your name.",
  },
};

export function BillingNotice({ outcome }: { outcome: BillingOutcome | null }) {
  const notice = outcome && NOTICES[outcome];
  return notice ? <Notice {...notice} /> : null;
}
