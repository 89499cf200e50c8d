import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen>
      <EmptyState
        illustration="recovery"
        title="That screen didn't open"
        message="Your progress is safe, and a hike that was running keeps going."
        action={{ label: "Try again", onPress: onRetry }}
      />
    </Screen>
  );
}
