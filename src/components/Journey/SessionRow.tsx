import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatLocalStartTime } from "../../domain/journey/localStartTime";
import type { Theme } from "../../theme/themes";
import { opacity, radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import type { Session } from "../../types/session";
import type { TrailSnapshot } from "../../types/trail";
import { AppText } from "../Common/AppText";
import { formatDistance } from "../Common/formatDistance";
import { ParkThumbnail } from "../Scene/ParkThumbnail";
import { IconCaption } from "./IconCaption";
import { SwipeToDelete } from "./SwipeToDelete";

interface Props {
  session: Session;
  trail: TrailSnapshot | undefined;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isSwiped: boolean;
  onSwipe: (sessionId: string) => void;
  onDelete: (session: Session) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];
const THUMBNAIL_SIZE = 56;
const INTENTION_MARK = "I finished it";

function getResultParts({ state, focusedSec, creditedDistanceSec }: Session): string[] {
  const minutes = focusedSec < 60 ? "Under 1 min" : `${Math.floor(focusedSec / 60)} min`;
  return [minutes, state === "completed" ? formatDistance(creditedDistanceSec) : "Ended early"];
}

export const SessionRow = memo(function SessionRow(props: Props) {
  const { session, trail, isFirstOfDay, isLastOfDay, isSwiped, onSwipe, onDelete } = props;
  const styles = useStyles(createStyles);
  const isCompleted = session.state === "completed";
  const contextParts = [formatLocalStartTime(session), ...(trail ? [trail.name] : [])];
  const resultParts = getResultParts(session);
  const labelParts = [session.intention, ...contextParts, ...resultParts];
  if (session.intentionDone) labelParts.push(INTENTION_MARK);
  return (
    <View style={[styles.frame, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
      <SwipeToDelete
        itemId={session.id}
        isSwiped={isSwiped}
        onSwipe={() => onSwipe(session.id)}
        onDelete={() => onDelete(session)}>
        <View
          accessible
          aria-label={labelParts.join(", ")}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(session)}
          style={styles.row}>
          <View style={[styles.thumbnail, !isCompleted && styles.abandonedThumbnail]}>
            {trail && <ParkThumbnail parkId={trail.parkId} />}
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{session.intention}</AppText>
            <AppText variant="caption" color="textSecondary">
              {contextParts.join(" · ")}
            </AppText>
            <View style={styles.result}>
              <AppText variant="label" color={isCompleted ? "accentText" : "textSecondary"}>
                {resultParts.join(" · ")}
              </AppText>
              {session.intentionDone && (
                <IconCaption icon="check-circle" color="reward" text={INTENTION_MARK} />
              )}
            </View>
          </View>
        </View>
      </SwipeToDelete>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      overflow: "hidden",
      borderWidth: size.border,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: size.border,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
    },
    last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      padding: spacing.md,
      backgroundColor: colors.surface,
    },
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      overflow: "hidden",
      borderRadius: radius.sm,
    },
    abandonedThumbnail: { opacity: opacity.disabled },
    texts: { flex: 1 },
    result: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  });
