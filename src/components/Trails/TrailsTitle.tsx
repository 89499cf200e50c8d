import { ActivityIndicator, StyleSheet, View } from "react-native";
import { formatStateNames } from "../../domain/catalog/stateNames";
import { formatDate } from "../../helpers/formatDate";
import { formatCount } from "../../helpers/formatQuantity";
import { useTheme } from "../../theme/ThemeContext";
import { size, spacing } from "../../theme/tokens";
import type { Park } from "../../types/catalog";
import { AppText } from "../Common/AppText";
import { IconButton } from "../Common/IconButton";
import { LargeTitle } from "../Common/LargeTitle";
import { LoadingView } from "../Common/LoadingView";

interface Props {
  park: Park;
  trailCount: number;
  /** Undefined if the park is not cached. */
  cachedAt: string | undefined;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function TrailsTitle({ park, trailCount, cachedAt, isRefreshing, onRefresh }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <LargeTitle overline={formatStateNames(park.states)} title={park.name} />
        {cachedAt && (
          <AppText variant="caption" color="textSecondary">
            {trailCount > 0 && `${formatCount(trailCount, "trail")} · `}
            Last updated {formatDate(cachedAt)}
          </AppText>
        )}
      </View>
      {cachedAt && isRefreshing && (
        <LoadingView label="Refreshing trails" style={styles.spinner}>
          <ActivityIndicator color={colors.textSecondary} />
        </LoadingView>
      )}
      {cachedAt && !isRefreshing && (
        <IconButton icon="refresh" label="Refresh trails" variant="raised" onPress={onRefresh} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  spinner: { width: size.touchTarget, height: size.touchTarget, justifyContent: "center" },
});
