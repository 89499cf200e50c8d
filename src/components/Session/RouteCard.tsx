import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { AttemptProgress } from "../../domain/progress/attemptProgress";
import { getLiveFraction, getNextWaypoint, getWalkedSec } from "../../domain/progress/liveProgress";
import { getFocusedSec, getPercentDone } from "../../domain/session/timer";
import { formatTrailPercent } from "../../helpers/formatQuantity";
import { formatDuration } from "../../helpers/formatTime";
import { useSessionValue } from "../../hooks/useSessionValue";
import { spacing } from "../../theme/tokens";
import type { Session } from "../../types/session";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { formatSecAsMiles } from "../Common/formatDistance";
import { Metric, MetricRow } from "../Common/Metric";
import { SplitRow } from "../Common/SplitRow";
import { RouteMap } from "../Route/RouteMap";
import { LiveText } from "./LiveText";

const MAP_HEIGHT_FRACTION = 0.145;
/** On a route the hiker moves far less than a point in this time. */
const MAP_STEP_SEC = 5;

interface Props {
  session: Session;
  progress: AttemptProgress;
}

export function RouteCard({ session, progress }: Props) {
  const window = useWindowDimensions();

  function renderLive(formatValue: (focusedSec: number) => string) {
    return <LiveText getText={nowMs => formatValue(getFocusedSec(session, nowMs))} />;
  }

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText variant="overline" color="accentText" style={styles.trailName}>
          {progress.attempt.trail.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {renderLive(focusedSec => formatNextWaypoint(progress, focusedSec))}
        </AppText>
      </SplitRow>
      <View style={{ height: Math.round(window.height * MAP_HEIGHT_FRACTION) }}>
        <LiveRouteMap session={session} progress={progress} />
      </View>
      <MetricRow>
        <Metric
          label="Session done"
          unit="%"
          value={renderLive(focusedSec => String(getPercentDone(session, focusedSec)))}
        />
        <Metric
          label="This hike"
          unit="mi"
          value={renderLive(focusedSec => formatSecAsMiles(getWalkedSec(progress, focusedSec)))}
        />
        <Metric
          label="Of the trail"
          unit="%"
          value={renderLive(focusedSec =>
            formatTrailPercent(getLiveFraction(progress, focusedSec)),
          )}
        />
      </MetricRow>
    </Card>
  );
}

function LiveRouteMap({ session, progress }: Props) {
  const fraction = useSessionValue(session, focusedSec =>
    getLiveFraction(progress, focusedSec - (focusedSec % MAP_STEP_SEC)),
  );
  const { encodedRoute, lengthMiles } = progress.attempt.trail;
  return <RouteMap encodedRoute={encodedRoute} lengthMiles={lengthMiles} progress={fraction} />;
}

function formatNextWaypoint(progress: AttemptProgress, focusedSec: number): string {
  const waypoint = getNextWaypoint(progress, focusedSec);
  if (!waypoint) return "You’ve arrived";
  const name = waypoint.mileNumber === null ? "Trail’s end" : `Mile ${waypoint.mileNumber}`;
  return `${name} in ${formatDuration(waypoint.remainingSec)}`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  trailName: { flexShrink: 1 },
});
