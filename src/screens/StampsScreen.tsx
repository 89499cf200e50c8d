import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CatalogFailureNotice } from "../components/Catalog/CatalogFailureNotice";
import { AppText } from "../components/Common/AppText";
import { Card } from "../components/Common/Card";
import { EmptyState } from "../components/Common/EmptyState";
import { ProgressBar } from "../components/Common/ProgressBar";
import { ScreenHeader } from "../components/Common/ScreenHeader";
import { StampCell } from "../components/Journey/StampCell";
import { useAppSelector } from "../hooks/useAppStore";
import { useParkList } from "../hooks/useParkList";
import { useRootNavigation } from "../hooks/useRootNavigation";
import { selectStampEntries } from "../store/journey/journeySelectors";
import { spacing } from "../theme/tokens";

/** At a font scale of 1, the width at which a stamp and the longest word of a park name fit. */
const MIN_CELL_WIDTH = 104;
const MAX_COLUMN_COUNT = 3;
const STAMP_RULE = "Finish any trail in a park to earn its stamp.";

export function StampsScreen() {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const { parkList, request, refresh } = useParkList();
  const entries = useAppSelector(selectStampEntries);
  const stampedCount = entries.filter(entry => entry.stampedDate !== null).length;
  const contentWidth = width - 2 * spacing.lg;
  const fittingCount = Math.floor(contentWidth / (MIN_CELL_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);

  const header = entries.length > 0 && (
    <Card style={styles.summary}>
      <AppText variant="figure">
        {stampedCount}
        <AppText variant="label" color="textSecondary">
          {parkList ? ` of ${entries.length} parks stamped` : " stamped"}
        </AppText>
      </AppText>
      {parkList && <ProgressBar fraction={stampedCount / entries.length} />}
      <AppText variant="caption" color="textSecondary">
        {STAMP_RULE}
      </AppText>
    </Card>
  );
  const footer = !parkList && request.failure && (
    <CatalogFailureNotice
      failure={request.failure}
      consequence="Parks you haven’t visited will appear once the list has loaded."
      onRetry={refresh}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader title="Park stamps" />
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        data={entries}
        numColumns={columnCount}
        keyExtractor={entry => entry.parkId}
        renderItem={({ item: entry }) => (
          <StampCell
            entry={entry}
            width={contentWidth / columnCount}
            onPress={() => navigation.navigate("Trails", { parkId: entry.parkId })}
          />
        )}
        initialNumToRender={5}
        windowSize={5}
        ListHeaderComponent={header || undefined}
        ListFooterComponent={footer || undefined}
        ListEmptyComponent={
          <EmptyState illustration="no-trails" title="No stamps yet" message={STAMP_RULE} />
        }
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  summary: { gap: spacing.sm, marginBottom: spacing.xl },
});
