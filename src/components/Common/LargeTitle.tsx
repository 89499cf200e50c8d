import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

interface Props {
  overline: string;
  title: string;
  /** Set for a title that lies over artwork. */
  isOnScene?: boolean;
  align?: "left" | "center";
}

/** Longer titles, such as many trail names, take the smaller size. */
const MAX_LARGE_TITLE_LENGTH = 22;

export function LargeTitle({ overline, title, isOnScene = false, align }: Props) {
  return (
    <View style={styles.container}>
      <AppText variant="overline" color={isOnScene ? "onScene" : "accentText"} align={align}>
        {overline}
      </AppText>
      <AppText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? "titleMedium" : "title"}
        color={isOnScene ? "onScene" : "text"}
        align={align}
        role="heading">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
});
