import { StyleSheet } from "react-native";
import { useGoBack } from "../../hooks/useGoBack";
import { spacing } from "../../theme/tokens";
import type { CatalogFailure } from "../../types/catalog";
import { CatalogFailureState } from "../Catalog/CatalogFailureState";
import { EmptyState } from "../Common/EmptyState";
import { LoadingView } from "../Common/LoadingView";
import { TrailRowSkeleton } from "./TrailRow";

interface Props {
  parkName: string;
  isCached: boolean;
  failure: CatalogFailure | null;
  onRetry: () => void;
}

const SKELETON_ROW_COUNT = 5;

export function TrailsSkeleton() {
  return (
    <LoadingView label="Loading trails" style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <TrailRowSkeleton key={index} />
      ))}
    </LoadingView>
  );
}

/** Takes the position of the rows if a park has none: without trails, failed, or still loading. */
export function TrailsEmptyState({ parkName, isCached, failure, onRetry }: Props) {
  const goBack = useGoBack();
  if (isCached) {
    return (
      <EmptyState
        illustration="no-trails"
        title="No marked trails"
        message={`The National Park Service lists no marked trails in ${parkName}.`}
        action={{ label: "Choose another park", onPress: goBack }}
      />
    );
  }
  if (failure === null) return <TrailsSkeleton />;
  return (
    <CatalogFailureState
      failure={failure}
      offlineTitle="Connect to load these trails"
      offlineMessage="Once loaded, this park stays available offline."
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
