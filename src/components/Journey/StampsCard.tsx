import { StyleSheet, View } from "react-native";
import { getIllustratedParkIds } from "../../assets/scenes/getScene";
import { formatCount } from "../../helpers/formatQuantity";
import { useAppSelector } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { selectHistorySummary } from "../../store/history/historySelectors";
import { selectStampEntries } from "../../store/journey/journeySelectors";
import { spacing } from "../../theme/tokens";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";
import { ParkStamp } from "../Rewards/ParkStamp";
import { CardTitle } from "./CardTitle";

const PREVIEW_COUNT = 5;
const STAMP_SIZE = 58;

export function StampsCard() {
  const navigation = useRootNavigation();
  const { stampsByParkId } = useAppSelector(selectHistorySummary);
  const entries = useAppSelector(selectStampEntries);
  // The illustrated parks fill the row while no catalog is cached.
  const parkIds = new Set([...entries.map(entry => entry.parkId), ...getIllustratedParkIds()]);
  const detail = stampsByParkId.size > 0 ? formatCount(stampsByParkId.size, "park") : "None yet";
  return (
    <Touchable aria-label={`Park stamps, ${detail}`} onPress={() => navigation.navigate("Stamps")}>
      <Card>
        <View style={styles.header}>
          <View style={styles.title}>
            <CardTitle title="Park stamps" detail={detail} />
          </View>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
        <View style={styles.stamps}>
          {[...parkIds].slice(0, PREVIEW_COUNT).map(parkId => (
            <ParkStamp
              key={parkId}
              parkId={parkId}
              isStamped={stampsByParkId.has(parkId)}
              size={STAMP_SIZE}
            />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
  stamps: { flexDirection: "row", justifyContent: "space-between" },
});
