import { StyleSheet } from "react-native";
import { AppText } from "../Common/AppText";
import { SplitRow } from "../Common/SplitRow";

export function CardTitle({ title, detail }: { title: string; detail: string }) {
  return (
    <SplitRow>
      <AppText variant="bodyStrong" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
