import type { ReactNode } from "react";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";

interface Props {
  onRetry: () => void;
  footer?: ReactNode;
}

export function RenderErrorScreen({ onRetry, footer }: Props) {
  return (
    <Screen footer={footer}>
      <EmptyState
        illustration="recovery"
        title="That screen didn’t open"
        message="Your progress is safe, and a hike that was running keeps going."
        action={{ label: "Try again", onPress: onRetry }}
      />
    </Screen>
  );
}
