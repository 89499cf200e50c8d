import { useEffect, useLayoutEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { ReduceMotion } from "react-native-reanimated";
import { useMotion } from "../../theme/MotionContext";
import type { Theme } from "../../theme/themes";
import { size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

interface Props {
  /** Changes when the list recycles this row for another item. */
  itemId: string;
  /** True for the row that was swiped last. The row closes when this turns false. */
  isSwiped: boolean;
  onSwipe: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const REDUCED_ANIMATION = { reduceMotion: ReduceMotion.Always };
const FULL_ANIMATION = { reduceMotion: ReduceMotion.Never };

/** Reveals a Delete button behind `children`, which must offer VoiceOver an action of their own. */
export function SwipeToDelete({ itemId, isSwiped, onSwipe, onDelete, children }: Props) {
  const styles = useStyles(createStyles);
  const { isReduced } = useMotion();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);
  useEffect(() => (isSwiped ? swipeableRef.current?.close : undefined), [isSwiped]);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={isReduced ? REDUCED_ANIMATION : FULL_ANIMATION}
      onSwipeableOpenStartDrag={onSwipe}
      renderRightActions={() =>
        isSwiped ? (
          <Touchable aria-label="Delete" onPress={onDelete} style={styles.action}>
            <Icon name="trash-can-outline" color="onDanger" size={size.iconLg} />
            <AppText variant="labelStrong" color="onDanger">
              Delete
            </AppText>
          </Touchable>
        ) : (
          <View style={styles.placeholder} />
        )
      }>
      {children}
    </Swipeable>
  );
}

const ACTION_WIDTH = 96;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    /** Swipeable measures its actions when a drag starts, before `isSwiped` turns true. */
    placeholder: { width: ACTION_WIDTH },
    action: {
      width: ACTION_WIDTH,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
      backgroundColor: colors.danger,
    },
  });
