import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../../theme/ThemeContext";

interface Props extends Omit<RefreshControlProps, "refreshing" | "onRefresh"> {
  onRefresh: () => Promise<void>;
}

/** Spins only after a pull, so that a background refresh does not move the list. */
export function CatalogRefreshControl({ onRefresh, ...controlProps }: Props) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      onRefresh={handleRefresh}
    />
  );
}
