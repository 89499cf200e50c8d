import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import type { Recap } from "../../domain/progress/recap";
import { IGNORE_SYSTEM_SETTING } from "../../theme/animations";
import { useMotion } from "../../theme/MotionContext";
import { durationMs, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { ListGroup } from "../Common/ListGroup";
import { FinishBadge } from "../Rewards/FinishBadge";
import { MilestoneBadge } from "../Rewards/MilestoneBadge";
import { ParkStamp } from "../Rewards/ParkStamp";

const BADGE_SIZE = 60;
const INITIAL_BADGE_SCALE = 0.6;
const BADGE_SPRING = {
  duration: durationMs.reward,
  dampingRatio: 0.5,
  reduceMotion: IGNORE_SYSTEM_SETTING,
};

export function RewardList({ recap }: { recap: Recap }) {
  const { progress, hasFinishedTrail, hasNewStamp, newMilestones } = recap;
  const { trail } = progress.attempt;
  if (!hasFinishedTrail && newMilestones.length === 0) return null;
  return (
    <ListGroup>
      {hasFinishedTrail && (
        <RewardRow overline="Trail finished" title={trail.name}>
          <FinishBadge size={BADGE_SIZE} />
        </RewardRow>
      )}
      {hasNewStamp && (
        <RewardRow overline="New park stamp" title={trail.parkName}>
          <ParkStamp parkId={trail.parkId} isStamped size={BADGE_SIZE} />
        </RewardRow>
      )}
      {newMilestones.map(({ thresholdMiles, name }) => (
        <RewardRow key={thresholdMiles} overline={`${thresholdMiles}-mile milestone`} title={name}>
          <MilestoneBadge thresholdMiles={thresholdMiles} isUnlocked size={BADGE_SIZE} />
        </RewardRow>
      ))}
    </ListGroup>
  );
}

function RewardRow(props: { overline: string; title: string; children: ReactNode }) {
  const { isReduced } = useMotion();
  const scale = useSharedValue(isReduced ? 1 : INITIAL_BADGE_SCALE);
  useEffect(() => {
    scale.set(withDelay(durationMs.fade, withSpring(1, BADGE_SPRING), IGNORE_SYSTEM_SETTING));
  }, [scale]);
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View accessible aria-label={`${props.overline}: ${props.title}`} style={styles.row}>
      <Animated.View style={badgeStyle}>{props.children}</Animated.View>
      <View style={styles.texts}>
        <AppText variant="overline" color="reward">
          {props.overline}
        </AppText>
        <AppText variant="headline">{props.title}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
