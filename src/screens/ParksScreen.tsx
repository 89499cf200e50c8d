import { useRoute, useScrollToTop } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CatalogFailureNotice } from "../components/Catalog/CatalogFailureNotice";
import { CatalogFailureState } from "../components/Catalog/CatalogFailureState";
import { CatalogRefreshControl } from "../components/Catalog/CatalogRefreshControl";
import { AppText } from "../components/Common/AppText";
import { ChipGroup } from "../components/Common/ChipGroup";
import { LargeTitle } from "../components/Common/LargeTitle";
import { LoadingView } from "../components/Common/LoadingView";
import { ScreenHeader } from "../components/Common/ScreenHeader";
import { SearchField } from "../components/Common/SearchField";
import { ParkCard, ParkCardSkeleton } from "../components/Parks/ParkCard";
import { type ParkFilter, ParksEmptyState } from "../components/Parks/ParksEmptyState";
import { searchParks } from "../domain/catalog/search";
import { formatDate } from "../helpers/formatDate";
import { formatCount } from "../helpers/formatQuantity";
import { useAppSelector } from "../hooks/useAppStore";
import { useGridLayout } from "../hooks/useGridLayout";
import { useParkList } from "../hooks/useParkList";
import { useRootNavigation } from "../hooks/useRootNavigation";
import { selectUnderwayParkIds } from "../store/catalog/catalogProgressSelectors";
import { selectParks } from "../store/catalog/catalogSelectors";
import { selectHistorySummary } from "../store/history/historySelectors";
import { spacing } from "../theme/tokens";
import type { Park } from "../types/catalog";

const FILTER_OPTIONS: { value: ParkFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "underway", label: "In progress" },
  { value: "stamped", label: "Stamped" },
];
/** At a font scale of 1, the width at which the longest word of a park name fits. */
const MIN_CARD_WIDTH = 132;
const SKELETON_CARD_COUNT = 6;

/** The Parks tab, and the park picker that Session Setup pushes. */
export function ParksScreen() {
  const isTab = useRoute().name === "Parks";
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { columnCount, cardWidth } = useGridLayout(MIN_CARD_WIDTH);
  const listRef = useRef<FlatList<Park>>(null);
  useScrollToTop(listRef);

  const { parkList, request, refresh } = useParkList();
  const parks = useAppSelector(selectParks);
  const { stampsByParkId } = useAppSelector(selectHistorySummary);
  const underwayParkIds = useAppSelector(selectUnderwayParkIds);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<ParkFilter>("all");
  const visibleParks = useMemo(() => {
    const includedIds = { all: null, underway: underwayParkIds, stamped: stampsByParkId }[filter];
    return searchParks(parks, query).filter(park => includedIds?.has(park.id) ?? true);
  }, [parks, query, filter, underwayParkIds, stampsByParkId]);
  const openPark = useCallback(
    (parkId: string) => navigation.navigate("Trails", { parkId }),
    [navigation],
  );

  function showAllParks() {
    setQuery("");
    setFilter("all");
  }

  const stampedCount = parks.filter(park => stampsByParkId.has(park.id)).length;
  const overline = parkList ? `${stampedCount} of ${parks.length} stamped` : "National parks";
  const header = (
    <View style={styles.header}>
      {isTab && (
        <View style={styles.title}>
          <LargeTitle overline={overline} title="Parks" />
        </View>
      )}
      {parkList && (
        <>
          <SearchField label="Search parks or states" query={query} onChangeQuery={setQuery} />
          <ChipGroup
            label="Filter"
            options={FILTER_OPTIONS}
            selectedValue={filter}
            onSelect={setFilter}>
            <AppText variant="caption" color="textSecondary">
              {formatCount(visibleParks.length, "park")}
            </AppText>
          </ChipGroup>
          {request.failure && (
            <View style={styles.notice}>
              <CatalogFailureNotice
                failure={request.failure}
                consequence={`Last updated ${formatDate(parkList.cachedAt)}.`}
                onRetry={refresh}
              />
            </View>
          )}
        </>
      )}
    </View>
  );

  function renderEmptyState() {
    if (parkList) return <ParksEmptyState filter={filter} query={query} onShowAll={showAllParks} />;
    if (request.failure) {
      return (
        <CatalogFailureState
          failure={request.failure}
          offlineTitle="Connect once to load parks"
          offlineMessage="After that, the list stays available offline."
          onRetry={refresh}
        />
      );
    }
    return (
      <LoadingView label="Loading parks" style={styles.skeleton}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <ParkCardSkeleton key={index} width={cardWidth} />
        ))}
      </LoadingView>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {!isTab && <ScreenHeader title="Choose a park" />}
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        ref={listRef}
        data={visibleParks}
        numColumns={columnCount}
        renderItem={({ item: park }) => (
          <View style={styles.cell}>
            <ParkCard
              park={park}
              width={cardWidth}
              isStamped={stampsByParkId.has(park.id)}
              isUnderway={underwayParkIds.has(park.id)}
              onPress={openPark}
            />
          </View>
        )}
        initialNumToRender={4}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={<CatalogRefreshControl onRefresh={refresh} />}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={[styles.content, !isTab && { paddingBottom: insets.bottom }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  notice: { paddingBottom: spacing.xs },
  row: { justifyContent: "space-between" },
  cell: { flexDirection: "row", paddingBottom: spacing.md },
  skeleton: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
