import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { useServices } from "../hooks/useServices";
import { setAsideSlice } from "../store/persistence/setAsideSlice";
import type { ReadFailure } from "../store/persistence/SliceStorage";

interface Props {
  failures: ReadFailure[];
  onRetry: () => void;
}

export function StorageRecoveryScreen({ failures, onRetry }: Props) {
  const services = useServices();
  const corruptFailures = failures.filter(({ reason }) => reason === "corrupt");

  async function continueWithoutData(): Promise<void> {
    await Promise.all(corruptFailures.map(({ sliceName }) => setAsideSlice(services, sliceName)));
    onRetry();
  }

  return (
    <Screen>
      <EmptyState
        illustration="recovery"
        title="Your journey didn't load"
        message="Nothing has been changed or deleted."
        action={{ label: "Try again", onPress: onRetry }}>
        {corruptFailures.length > 0 && (
          <Button variant="link" label="Continue without it" onPress={continueWithoutData} />
        )}
      </EmptyState>
    </Screen>
  );
}
