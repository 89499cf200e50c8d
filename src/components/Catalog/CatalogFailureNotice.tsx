import type { CatalogFailure } from "../../types/catalog";
import { Notice } from "../Common/Notice";

interface Props {
  failure: CatalogFailure;
  /** One sentence on what the list below shows. */
  consequence: string;
  onRetry: () => void;
}

const CAUSES: Record<CatalogFailure, string> = {
  offline: "You’re offline.",
  rateLimited: "The park service is busy.",
  refused: "The park service refused the update.",
  unavailable: "Can’t reach the park service.",
};

/** Sits above a list that is still usable after a failed request. */
export function CatalogFailureNotice({ failure, consequence, onRetry }: Props) {
  return (
    <Notice
      icon={failure === "offline" ? "wifi-off" : "cloud-alert-outline"}
      tone="warning"
      message={`${CAUSES[failure]} ${consequence}`}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
