import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createTextMatcher } from "../../domain/catalog/search";
import type { TrailListing } from "../../domain/catalog/trailListing";
import { formatCount } from "../../helpers/formatQuantity";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";
import { SearchField } from "../Common/SearchField";
import { TrailList } from "./TrailList";

interface Props {
  parkName: string;
  listings: TrailListing[];
  onCancel: () => void;
}

/** Takes the whole screen, so that the results stay visible above the keyboard. */
export function TrailSearch({ parkName, listings, onCancel }: Props) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const results = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return listings.filter(listing => matchesQuery(listing.trail.name));
  }, [listings, query]);
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <View style={styles.container}>
          <SearchField label="Search trails" query={query} onChangeQuery={setQuery} autoFocus />
        </View>
        <Button variant="link" label="Cancel" onPress={onCancel} />
      </View>
      <TrailList
        data={results}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <AppText variant="caption" color="textSecondary" style={styles.count}>
            {formatCount(results.length, "trail")} in {parkName}
          </AppText>
        }
        ListEmptyComponent={
          <View>
            <EmptyState
              illustration="no-results"
              title="No trails found"
              message={`No trail here matches “${query.trim()}”.`}
              action={{ label: "Show all trails", onPress: onCancel }}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  count: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
