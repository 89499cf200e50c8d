import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { AttemptProgress } from "../../domain/progress/attemptProgress";
import { getLiveFraction } from "../../domain/progress/liveProgress";
import { getFocusedSec, getPercentDone, getPlannedSec } from "../../domain/session/timer";
import { useMeasuredHeight } from "../../hooks/useMeasuredHeight";
import { useSessionValue } from "../../hooks/useSessionValue";
import { spacing } from "../../theme/tokens";
import type { Session } from "../../types/session";
import { AppText } from "../Common/AppText";
import { LivingScene } from "../Scene/LivingScene";
import { WarmLight } from "../Scene/WarmLight";
import { Countdown } from "./Countdown";
import { SessionTopBar } from "./SessionTopBar";

const ESTIMATED_OVERLAY_HEIGHT = 180;
const MIN_LANDSCAPE_HEIGHT = 150;

interface Props {
  session: Session;
  progress: AttemptProgress;
}

/** The countdown over the landscape. It takes the height that the cards below leave. */
export function SessionScene({ session, progress }: Props) {
  const insets = useSafeAreaInsets();
  const [contentHeight, handleContentLayout] = useMeasuredHeight(ESTIMATED_OVERLAY_HEIGHT);
  const overlayHeight = insets.top + contentHeight;
  const minHeight = overlayHeight + MIN_LANDSCAPE_HEIGHT;
  const [height, handleLayout] = useMeasuredHeight(minHeight);
  return (
    <View onLayout={handleLayout} style={[styles.scene, { minHeight }]}>
      <View style={styles.landscape}>
        <Landscape {...{ session, progress, height, overlayHeight }} />
      </View>
      <View onLayout={handleContentLayout} style={[styles.content, { marginTop: insets.top }]}>
        <SessionTopBar session={session} />
        <Countdown
          color="onScene"
          getRemainingSec={nowMs => getPlannedSec(session) - getFocusedSec(session, nowMs)}
        />
        <AppText variant="headline" color="onScene" align="center">
          {session.intention}
        </AppText>
      </View>
    </View>
  );
}

function Landscape(props: Props & { height: number; overlayHeight: number }) {
  const { session, progress, height, overlayHeight } = props;
  const hasArrived = useSessionValue(
    session,
    focusedSec => getLiveFraction(progress, focusedSec) === 1,
  );
  const movingPose = session.state === "paused" ? "standing" : "walking";
  return (
    <LivingScene
      parkId={progress.attempt.trail.parkId}
      height={height}
      overlayHeight={overlayHeight}
      pose={hasArrived ? "resting" : movingPose}>
      <SessionLight session={session} top={overlayHeight} />
    </LivingScene>
  );
}

function SessionLight({ session, top }: { session: Session; top: number }) {
  const percentDone = useSessionValue(session, focusedSec => getPercentDone(session, focusedSec));
  return <WarmLight warmth={percentDone / 100} top={top} />;
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  landscape: { position: "absolute", top: 0, left: 0 },
  content: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
