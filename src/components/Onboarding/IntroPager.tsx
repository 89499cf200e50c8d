import { useRef, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useMotion } from "../../theme/MotionContext";
import type { Theme } from "../../theme/themes";
import { radius, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { ScreenFooter } from "../Common/ScreenFooter";
import { FocusCard, RewardCard, TrailCard } from "./introCards";

const CARDS = [FocusCard, TrailCard, RewardCard];

/** The three introductory cards. Continue or a swipe moves between them. */
export function IntroPager({ onFinished }: { onFinished: () => void }) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const { isReduced } = useMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  /** True from Continue until its scroll ends, during which the offset lags `currentIndex`. */
  const isAdvancing = useRef(false);
  const [currentIndex, setCurrentIndex] = useState(0);
  const positionLabel = `Page ${currentIndex + 1} of ${CARDS.length}`;
  useAnnouncement(positionLabel);

  function handleContinue(): void {
    const nextIndex = currentIndex + 1;
    if (nextIndex === CARDS.length) return onFinished();
    isAdvancing.current = true;
    setCurrentIndex(nextIndex);
    scrollRef.current?.scrollTo({ x: nextIndex * width, animated: !isReduced });
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offsetX = event.nativeEvent.contentOffset.x;
    const nearestIndex = Math.round(offsetX / width);
    if (Math.abs(offsetX - nearestIndex * width) >= 1) return;
    if (nearestIndex === currentIndex) isAdvancing.current = false;
    else if (!isAdvancing.current) setCurrentIndex(nearestIndex);
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScrollBeginDrag={() => (isAdvancing.current = false)}
        onScroll={handleScroll}
        style={styles.pager}>
        {CARDS.map((IntroCard, index) => (
          <View key={index} aria-hidden={index !== currentIndex} style={styles.card}>
            <IntroCard isCurrent={index === currentIndex} />
          </View>
        ))}
      </ScrollView>
      <ScreenFooter>
        <View accessible role="img" aria-label={positionLabel} style={styles.dots}>
          {CARDS.map((_, index) => (
            <View key={index} style={[styles.dot, index === currentIndex && styles.currentDot]} />
          ))}
        </View>
        <Button label="Continue" onPress={handleContinue} />
        {/* Outside the scrolling cards, so that no text size or double tap hides the notice. */}
        <AppText variant="footnote" color="textSecondary" align="center">
          Simulated hikes. Not for navigation or trail safety.
        </AppText>
      </ScreenFooter>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pager: { flex: 1 },
    card: { height: "100%" },
    dots: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
    dot: {
      width: spacing.sm,
      height: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.control,
    },
    currentDot: { width: spacing.xl, backgroundColor: colors.accent },
  });
