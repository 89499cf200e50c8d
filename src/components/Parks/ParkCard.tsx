import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatStateNames } from "../../domain/catalog/stateNames";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import type { Park } from "../../types/catalog";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { SkeletonLines } from "../Common/SkeletonLines";
import { Touchable } from "../Common/Touchable";
import { ParkThumbnail } from "../Scene/ParkThumbnail";

interface Props {
  park: Park;
  width: number;
  isStamped: boolean;
  isUnderway: boolean;
  onPress: (parkId: string) => void;
}

const THUMBNAIL_ASPECT_RATIO = 1.3;

export const ParkCard = memo(function ParkCard(props: Props) {
  const { park, width, isStamped, isUnderway, onPress } = props;
  const styles = useStyles(createStyles);
  const stateNames = formatStateNames(park.states);
  const labelParts = [park.name, stateNames, isStamped && "stamped", isUnderway && "in progress"];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => onPress(park.id)}
      style={{ width }}>
      <Card style={styles.card}>
        <ParkThumbnail parkId={park.id} style={styles.thumbnail} />
        <View style={styles.marks}>
          {isUnderway && (
            <View style={styles.mark}>
              <Icon name="hiking" size={size.iconSm} color="onScene" />
            </View>
          )}
          {isStamped && (
            <View style={[styles.mark, styles.stampMark]}>
              <Icon name="check-bold" size={size.iconSm} color="onRewardFill" />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="titleSmall">{park.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {stateNames}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

export function ParkCardSkeleton({ width }: { width: number }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, { width }]}>
      <View style={styles.thumbnail} />
      <View style={styles.text}>
        <SkeletonLines />
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
    thumbnail: { aspectRatio: THUMBNAIL_ASPECT_RATIO, backgroundColor: colors.surfaceRaised },
    marks: {
      position: "absolute",
      top: spacing.sm,
      right: spacing.sm,
      flexDirection: "row",
      gap: spacing.xs,
    },
    mark: {
      width: size.iconLg + spacing.xs,
      height: size.iconLg + spacing.xs,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      backgroundColor: colors.sceneControl,
    },
    stampMark: { backgroundColor: colors.rewardFill },
    text: { padding: spacing.md },
  });
