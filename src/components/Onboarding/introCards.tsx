import { StyleSheet, View } from "react-native";
import { NAVIGATION_DISCLAIMER } from "../../helpers/disclaimer";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { formatSecAsMiles } from "../Common/formatDistance";
import { Icon } from "../Common/Icon";
import { ListRow } from "../Common/ListRow";
import { MilestoneBadge } from "../Rewards/MilestoneBadge";
import { ParkStamp } from "../Rewards/ParkStamp";
import { RouteMap } from "../Route/RouteMap";
import { OnboardingPage } from "./OnboardingPage";

const EXAMPLE_MIN = 25;
/** A drawn line that stands for no real trail. */
const EXAMPLE_ROUTE =
  "tBmFMqFBmEd@aDfAuBfBkAvBi@tBOzAEn@IG[cAy@yBaB_DmCoDyDmDcFyC_GyBsGwAwG_AmGq@uFu@qEeAgD_B{BwBqAeCk@eCSmBEeAGMYp@u@jB{AzCgCvDuDzD}EhD}FfCqG~AwGv@oG\\wFLwERmD`@aCt@uAhAo@rAUhAEl@G@Uq@q@iBwAwCcCsDmDyDyEkDyFiCoG}AwG";
const EXAMPLE_ROUTE_HEIGHT = 120;
const REWARD_SIZE = 68;

interface Props {
  /** Only the card on screen is animated. */
  isCurrent: boolean;
}

export function FocusCard({ isCurrent }: Props) {
  return (
    <OnboardingPage
      parkId="yose"
      pose={isCurrent ? "walking" : "standing"}
      overline="Focus Timer Trails"
      title="Turn focus into miles">
      <Card>
        <View style={styles.row}>
          <Figure value={String(EXAMPLE_MIN)} label="minutes of focus" />
          <Icon name="arrow-right" color="accentText" size={size.iconLg} />
          <Figure value={formatSecAsMiles(EXAMPLE_MIN * 60)} label="miles of trail" />
        </View>
        <Divider />
        <AppText color="textSecondary" align="center">
          Name one thing to finish and start the timer. While you work, your hiker walks.
        </AppText>
      </Card>
    </OnboardingPage>
  );
}

export function TrailCard({ isCurrent }: Props) {
  return (
    <OnboardingPage
      parkId="arch"
      pose={isCurrent ? "walking" : "standing"}
      overline="Across the national parks"
      title="Follow real trails">
      <Card>
        <View aria-hidden style={styles.route}>
          <RouteMap encodedRoute={EXAMPLE_ROUTE} lengthMiles={5} progress={isCurrent ? 0.52 : 0} />
        </View>
        <AppText color="textSecondary" align="center">
          Each hike takes you farther along the trail. Your place is saved for next time.
        </AppText>
      </Card>
    </OnboardingPage>
  );
}

export function RewardCard({ isCurrent }: Props) {
  return (
    <OnboardingPage
      parkId="mora"
      pose={isCurrent ? "resting" : "standing"}
      overline="Badges and park stamps"
      title="See how far you go">
      <Card style={styles.rewardCard}>
        <View style={styles.row}>
          <MilestoneBadge thresholdMiles={1} isUnlocked size={REWARD_SIZE} />
          <ParkStamp parkId="acad" isStamped size={REWARD_SIZE} />
          <MilestoneBadge thresholdMiles={26.2} isUnlocked size={REWARD_SIZE} />
          <ParkStamp parkId="grca" isStamped size={REWARD_SIZE} />
        </View>
        <AppText color="textSecondary" align="center">
          Miles earn badges. Trails earn stamps.
        </AppText>
        <View>
          <Divider />
          <ListRow
            icon="compass-off-outline"
            title="For your desk, not the trail"
            subtitle={NAVIGATION_DISCLAIMER}
          />
        </View>
      </Card>
    </OnboardingPage>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="figureLarge">{value}</AppText>
      <AppText variant="label" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-around" },
  figure: { flex: 1, alignItems: "center" },
  route: { height: EXAMPLE_ROUTE_HEIGHT },
  rewardCard: { paddingBottom: spacing.xs },
});
