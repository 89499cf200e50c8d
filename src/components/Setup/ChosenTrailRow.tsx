import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { selectPlannedWalk } from "../../store/lastSetup/lastSetupSelectors";
import { spacing } from "../../theme/tokens";
import { FieldError } from "../Common/FieldError";
import { formatDistance } from "../Common/formatDistance";
import { ListRow } from "../Common/ListRow";
import { ParkTile } from "../Common/ParkTile";

export function ChosenTrailRow({ showsErrors }: { showsErrors: boolean }) {
  const navigation = useRootNavigation();
  const walk = useAppSelector(selectPlannedWalk);
  const openParks = () => navigation.navigate("ParkPicker");

  if (!walk) {
    return (
      <View style={showsErrors && styles.withError}>
        <ListRow
          icon="map-search-outline"
          title="Choose a trail"
          subtitle="From any national park"
          onPress={openParks}
        />
        {showsErrors && <FieldError message="Pick a trail to walk." />}
      </View>
    );
  }
  const { trail, remainingDistanceSec, isRestart } = walk;
  const remaining = isRestart
    ? "Finished. This hike starts it again"
    : `${formatDistance(remainingDistanceSec)} to go`;
  return (
    <ListRow
      leading={<ParkTile parkId={trail.parkId} />}
      title={trail.name}
      subtitle={`${trail.parkName} · ${remaining}`}
      onPress={openParks}
    />
  );
}

const styles = StyleSheet.create({
  withError: { paddingBottom: spacing.md },
});
