import { StyleSheet, View } from "react-native";
import { useGoBack } from "../../hooks/useGoBack";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** The bar of a pushed screen: a back button and a centered title. */
export function ScreenHeader({ title }: { title: string }) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      <AppText variant="headline" align="center" role="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: spacing.xs },
  title: { flex: 1, marginRight: size.touchTarget },
});
