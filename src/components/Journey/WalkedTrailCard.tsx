import { StyleSheet, View } from "react-native";
import type { WalkedTrail } from "../../domain/journey/walkedTrails";
import { getProgressFraction, isFinished } from "../../domain/progress/attemptProgress";
import { formatDateInYear } from "../../helpers/formatDate";
import { formatTrailPercent } from "../../helpers/formatQuantity";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { formatTrailDistance } from "../Common/formatDistance";
import { Icon, type IconName } from "../Common/Icon";
import { ProgressBar } from "../Common/ProgressBar";
import { SplitRow } from "../Common/SplitRow";
import { Touchable } from "../Common/Touchable";
import { RouteThumbnail } from "../Route/RouteThumbnail";
import { IconCaption } from "./IconCaption";

interface Props extends WalkedTrail {
  todayDate: string;
  onContinue: () => void;
  onRestart: () => void;
}

const THUMBNAIL_SIZE = 84;

function describeFinishes(finishDates: string[], todayDate: string): string | null {
  const lastDate = finishDates.at(-1);
  if (lastDate === undefined) return null;
  const date = formatDateInYear(lastDate, todayDate, "MMM d");
  return finishDates.length === 1
    ? `Finished ${date}`
    : `Finished ${finishDates.length} times, last on ${date}`;
}

export function WalkedTrailCard(props: Props) {
  const { progress, finishDates, todayDate, onContinue, onRestart } = props;
  const { trail } = progress.attempt;
  const fraction = getProgressFraction(progress);
  const distance = formatTrailDistance(progress.distanceSec, trail.lengthMiles);
  const percent = `${formatTrailPercent(fraction)}%`;
  const finishes = describeFinishes(finishDates, todayDate);
  const label = [trail.name, trail.parkName, distance, percent, finishes].filter(Boolean);
  return (
    <Card style={styles.card}>
      <View accessible aria-label={label.join(", ")} style={styles.summary}>
        <RouteThumbnail
          encodedRoute={trail.encodedRoute}
          progress={fraction}
          size={THUMBNAIL_SIZE}
        />
        <View style={styles.texts}>
          <View>
            <AppText variant="overline" color="textSecondary">
              {trail.parkName}
            </AppText>
            <AppText variant="bodyStrong">{trail.name}</AppText>
          </View>
          <SplitRow>
            <AppText variant="caption" color="textSecondary">
              {distance}
            </AppText>
            <AppText variant="labelStrong" color="accentText">
              {percent}
            </AppText>
          </SplitRow>
          {!isFinished(progress) && <ProgressBar fraction={fraction} />}
          {finishes && <IconCaption icon="flag-checkered" color="reward" text={finishes} />}
        </View>
      </View>
      <Divider />
      <View style={styles.actions}>
        {progress.distanceSec > 0 && (
          <TrailAction icon="restart" verb="Restart" trailName={trail.name} onPress={onRestart} />
        )}
        {!isFinished(progress) && (
          <TrailAction icon="hiking" verb="Continue" trailName={trail.name} onPress={onContinue} />
        )}
      </View>
    </Card>
  );
}

interface TrailActionProps {
  icon: IconName;
  verb: "Restart" | "Continue";
  trailName: string;
  onPress: () => void;
}

function TrailAction({ icon, verb, trailName, onPress }: TrailActionProps) {
  const color = verb === "Continue" ? "accentText" : "textSecondary";
  return (
    <Touchable aria-label={`${verb} ${trailName}`} onPress={onPress} style={styles.action}>
      <Icon name={icon} color={color} />
      <AppText variant="labelStrong" color={color}>
        {verb}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap" },
  action: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
});
