import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type FlatListPropsWithLayout } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { TrailListing } from "../../domain/catalog/trailListing";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { trailSelected } from "../../store/lastSetup/lastSetupSlice";
import { spacing } from "../../theme/tokens";
import type { TrailSnapshot } from "../../types/trail";
import { TrailRow } from "./TrailRow";

type Props = Omit<FlatListPropsWithLayout<TrailListing>, "renderItem">;

/** A virtualized list in which a tap chooses the trail and leads to Session Setup. */
export function TrailList(listProps: Props) {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const handlePress = useCallback(
    (trail: TrailSnapshot) => {
      dispatch(trailSelected(trail));
      navigation.navigate("SessionSetup", undefined, { pop: true });
    },
    [dispatch, navigation],
  );
  return (
    <Animated.FlatList
      keyExtractor={listing => listing.trail.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TrailRow listing={item} onPress={handlePress} />
        </View>
      )}
      windowSize={7}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xs }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
