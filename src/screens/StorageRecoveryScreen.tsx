import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { CorruptDataActions } from "../components/Recovery/CorruptDataActions";
import { describeFailures } from "../components/Recovery/recoveryTexts";
import type { ReadFailure } from "../store/persistence/readSlice";

interface Props {
  failures: ReadFailure[];
  isRetrying: boolean;
  onRetry: () => void;
}

/** Replaces the app while stored data cannot be read. It writes only after a confirmation. */
export function StorageRecoveryScreen({ failures, isRetrying, onRetry }: Props) {
  const isOnlyCorrupt = failures.every(failure => failure.status === "corrupt");
  return (
    <Screen
      footer={isOnlyCorrupt && <CorruptDataActions corruptSlices={failures} onReset={onRetry} />}>
      <EmptyState
        illustration="recovery"
        {...describeFailures(failures)}
        action={{ label: "Try again", isLoading: isRetrying, onPress: onRetry }}
      />
    </Screen>
  );
}
