import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/tokens";

/** FlashList otherwise keeps the old first row in place, which hides rows added above it. */
const VISIBLE_POSITION_OPTIONS = { disabled: true };

/** A recycling list within the page gutter. A tap on the Journey tab scrolls it to the top. */
export function JourneyList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
