import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CatalogFailureNotice } from "../components/Catalog/CatalogFailureNotice";
import { CatalogRefreshControl } from "../components/Catalog/CatalogRefreshControl";
import { AppText } from "../components/Common/AppText";
import { ChipGroup } from "../components/Common/ChipGroup";
import { IconButton } from "../components/Common/IconButton";
import { LightStatusBar } from "../components/Common/LightStatusBar";
import { ParkScene } from "../components/Scene/ParkScene";
import { TrailList } from "../components/Trails/TrailList";
import { TrailSearch } from "../components/Trails/TrailSearch";
import { TrailsEmptyState, TrailsSkeleton } from "../components/Trails/TrailsEmptyState";
import { TrailsTitle } from "../components/Trails/TrailsTitle";
import { TrailsTopBar } from "../components/Trails/TrailsTopBar";
import { sortListings, type TrailOrder } from "../domain/catalog/trailListing";
import { useAppSelector } from "../hooks/useAppStore";
import { useParkTrails } from "../hooks/useParkTrails";
import { selectPark } from "../store/catalog/catalogSelectors";
import { spacing } from "../theme/tokens";
import type { Park } from "../types/catalog";
import type { RootScreenProps } from "../types/navigation";
import { ParksScreen } from "./ParksScreen";

const ORDER_OPTIONS: { value: TrailOrder; label: string }[] = [
  { value: "suggested", label: "Suggested" },
  { value: "oneHike", label: "One hike" },
  { value: "longest", label: "Longest" },
];
/** The height of the artwork below the status bar, as a fraction of the window height. */
const SCENE_HEIGHT_FRACTION = 0.24;

export function TrailsScreen({ route }: RootScreenProps<"Trails">) {
  const park = useAppSelector(state => selectPark(state, route.params.parkId));
  // Stamps links to parks from history, which the catalog may lack. Parks loads the catalog.
  return park ? <ParkTrails key={park.id} park={park} /> : <ParksScreen />;
}

function ParkTrails({ park }: { park: Park }) {
  const insets = useSafeAreaInsets();
  const sceneHeight = Math.round(useWindowDimensions().height * SCENE_HEIGHT_FRACTION);
  const { cache, listings, request, refresh } = useParkTrails(park.id);
  const plannedMin = useAppSelector(state => state.lastSetup.plannedMin);
  const [order, setOrder] = useState<TrailOrder>("suggested");
  const [isSearching, setIsSearching] = useState(false);
  const sortedListings = useMemo(
    () => sortListings(listings, order, plannedMin),
    [listings, order, plannedMin],
  );
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollY.set(event.contentOffset.y));

  function closeSearch() {
    scrollY.set(0);
    setIsSearching(false);
  }

  if (isSearching) {
    return <TrailSearch parkName={park.name} listings={sortedListings} onCancel={closeSearch} />;
  }

  const hasRows = listings.length > 0;
  const header = (
    <>
      <ParkScene parkId={park.id} height={insets.top + sceneHeight} overlayHeight={insets.top} />
      <View style={styles.header}>
        <TrailsTitle
          park={park}
          trailCount={listings.length}
          cachedAt={cache?.cachedAt}
          isRefreshing={request.isPending}
          onRefresh={refresh}
        />
        {request.failure && (hasRows || cache) && (
          <CatalogFailureNotice
            failure={request.failure}
            consequence={
              cache?.isComplete ? "Showing the saved list." : "Some trails may be missing."
            }
            onRetry={refresh}
          />
        )}
        {hasRows && (
          <ChipGroup
            label="Order"
            options={ORDER_OPTIONS}
            selectedValue={order}
            onSelect={setOrder}>
            <IconButton icon="magnify" label="Search trails" onPress={() => setIsSearching(true)} />
          </ChipGroup>
        )}
        {hasRows && order === "oneHike" && (
          <AppText variant="caption" color="textSecondary">
            Trails you can finish in {plannedMin} minutes come first.
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <TrailsTopBar title={park.name} scrollY={scrollY} sceneHeight={sceneHeight} />
      <TrailList
        data={sortedListings}
        onScroll={handleScroll}
        refreshControl={
          <CatalogRefreshControl onRefresh={refresh} progressViewOffset={insets.top} />
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <TrailsEmptyState
            parkName={park.name}
            isCached={cache !== undefined}
            failure={request.failure}
            onRetry={refresh}
          />
        }
        ListFooterComponent={
          hasRows && !cache && request.isPending ? <TrailsSkeleton /> : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
