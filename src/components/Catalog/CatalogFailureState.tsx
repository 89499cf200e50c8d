import type { CatalogFailure } from "../../types/catalog";
import { EmptyState } from "../Common/EmptyState";

interface Props {
  failure: CatalogFailure;
  offlineTitle: string;
  offlineMessage: string;
  onRetry: () => void;
}

const SERVICE_FAILURE_TEXTS = {
  rateLimited: {
    title: "The park service is busy",
    message: "The National Park Service has too many requests right now. Try again in a while.",
  },
  refused: {
    title: "The park service turned us away",
    message: "The National Park Service refused the request. Try again later, or update the app.",
  },
  unavailable: {
    title: "Can’t reach the park service",
    message: "The National Park Service isn’t answering. Check your connection, or try again soon.",
  },
};

/** Replaces a list that has no cache to fall back on. */
export function CatalogFailureState({ failure, offlineTitle, offlineMessage, onRetry }: Props) {
  const action = { label: "Retry", onPress: onRetry };
  return failure === "offline" ? (
    <EmptyState
      illustration="offline"
      title={offlineTitle}
      message={offlineMessage}
      action={action}
    />
  ) : (
    <EmptyState illustration="unavailable" {...SERVICE_FAILURE_TEXTS[failure]} action={action} />
  );
}
