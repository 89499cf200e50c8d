import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { TrailListing } from "../../domain/catalog/trailListing";
import {
  getProgressFraction,
  getRemainingDistanceSec,
  isUnderway,
} from "../../domain/progress/attemptProgress";
import { getLengthSec } from "../../domain/progress/distance";
import { formatDate } from "../../helpers/formatDate";
import { formatMiles, formatTrailPercent } from "../../helpers/formatQuantity";
import { formatDuration } from "../../helpers/formatTime";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import type { TrailSnapshot } from "../../types/trail";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { ProgressBar } from "../Common/ProgressBar";
import { SkeletonLines } from "../Common/SkeletonLines";
import { Touchable } from "../Common/Touchable";
import { RouteThumbnail } from "../Route/RouteThumbnail";

interface Props {
  listing: TrailListing;
  onPress: (trail: TrailSnapshot) => void;
}

const THUMBNAIL_SIZE = 68;

function describeStatus({ trail, progress }: TrailListing): string {
  if (!progress) return `${formatDuration(getLengthSec(trail))} of focus`;
  if (progress.completedDate) return `Finished ${formatDate(progress.completedDate, "MMM d")}`;
  return `${formatDuration(getRemainingDistanceSec(progress))} left`;
}

export const TrailRow = memo(function TrailRow({ listing, onPress }: Props) {
  const styles = useStyles(createStyles);
  const { trail, progress } = listing;
  const fraction = progress ? getProgressFraction(progress) : 0;
  const percent = progress && isUnderway(progress) ? `${formatTrailPercent(fraction)}%` : null;
  const miles = formatMiles(trail.lengthMiles);
  const status = describeStatus(listing);
  const labelParts = [trail.name, `${miles} miles`, percent && `${percent} done`, status];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(", ")} onPress={() => onPress(trail)}>
      <Card style={styles.card}>
        <RouteThumbnail
          encodedRoute={trail.encodedRoute}
          progress={fraction}
          size={THUMBNAIL_SIZE}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{trail.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {miles} mi · {status}
          </AppText>
          {percent && (
            <View style={styles.progress}>
              <View style={styles.text}>
                <ProgressBar fraction={fraction} />
              </View>
              <AppText variant="labelStrong" color="accentText">
                {percent}
              </AppText>
            </View>
          )}
        </View>
        {fraction === 1 && <Icon name="flag-checkered" size={size.iconLg} color="reward" />}
        {!progress && <Icon name="chevron-right" color="textSecondary" />}
      </Card>
    </Touchable>
  );
});

export function TrailRowSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.thumbnailSkeleton} />
      <SkeletonLines />
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
    text: { flex: 1, gap: spacing.xs / 2 },
    progress: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    thumbnailSkeleton: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      borderRadius: radius.sm,
      backgroundColor: colors.surfaceRaised,
    },
  });
