import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMeasuredHeight } from "../../hooks/useMeasuredHeight";
import { useTheme } from "../../theme/ThemeContext";
import { radius, spacing } from "../../theme/tokens";
import type { HikerPose } from "../../types/scene";
import { LargeTitle } from "../Common/LargeTitle";
import { SceneScreen } from "../Common/SceneScreen";
import { LivingScene } from "../Scene/LivingScene";

const ESTIMATED_PAGE_HEIGHT = 680;
const ESTIMATED_TITLE_HEIGHT = 70;
const ESTIMATED_CONTENT_HEIGHT = 220;
const MIN_LANDSCAPE_HEIGHT = 150;

interface Props {
  parkId: string;
  pose: HikerPose;
  overline: string;
  title: string;
  children: ReactNode;
}

/** A titled scene that takes all the height that `children` leave free. */
export function OnboardingPage({ parkId, pose, overline, title, children }: Props) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isDark } = useTheme();
  const [pageHeight, handlePageLayout] = useMeasuredHeight(ESTIMATED_PAGE_HEIGHT);
  const [titleHeight, handleTitleLayout] = useMeasuredHeight(ESTIMATED_TITLE_HEIGHT);
  const [contentHeight, handleContentLayout] = useMeasuredHeight(ESTIMATED_CONTENT_HEIGHT);
  const overlayHeight = insets.top + titleHeight;
  const sceneHeight = Math.max(
    pageHeight - contentHeight - spacing.sm,
    overlayHeight + MIN_LANDSCAPE_HEIGHT,
  );
  return (
    <View onLayout={handlePageLayout} style={[styles.page, { width }]}>
      <SceneScreen
        scene={
          <View style={!isDark && styles.roundedScene}>
            <LivingScene
              parkId={parkId}
              height={sceneHeight}
              overlayHeight={overlayHeight}
              pose={pose}>
              <View onLayout={handleTitleLayout} style={[styles.title, { marginTop: insets.top }]}>
                <LargeTitle isOnScene align="center" overline={overline} title={title} />
              </View>
            </LivingScene>
          </View>
        }>
        <View onLayout={handleContentLayout} style={styles.content}>
          {children}
        </View>
      </SceneScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  roundedScene: {
    overflow: "hidden",
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  title: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  content: { gap: spacing.md },
});
