import { Text as SvgText } from "react-native-svg";
import { LOCK_PATH, NUMBER_COLOR } from "../../assets/badges/badgeParts";
import { milestoneBadges } from "../../assets/badges/milestoneBadges";
import { useTheme } from "../../theme/ThemeContext";
import type { Theme } from "../../theme/themes";
import { fontFamily } from "../../theme/tokens";
import type { Emblem } from "../../types/emblem";
import { EmblemView } from "../Illustration/EmblemView";

interface MilestoneBadgeProps {
  thresholdMiles: number;
  isUnlocked: boolean;
  size: number;
}

/** The decorative pin of a milestone. A locked pin shows its shape and number only. */
export function MilestoneBadge({ thresholdMiles, isUnlocked, size }: MilestoneBadgeProps) {
  const theme = useTheme();
  const badge = milestoneBadges[thresholdMiles];
  if (!badge) {
    throw new Error(`No milestone badge exists for thresholdMiles ${thresholdMiles}`);
  }

  return (
    <EmblemView emblem={isUnlocked ? badge : createLockedBadge(badge, theme)} size={size}>
      <SvgText
        x={80}
        y={127}
        textAnchor="middle"
        fontFamily={fontFamily.display}
        fontSize={thresholdMiles < 100 && Number.isInteger(thresholdMiles) ? 44 : 39}
        fill={isUnlocked ? NUMBER_COLOR : theme.colors.textSecondary}>
        {thresholdMiles}
      </SvgText>
    </EmblemView>
  );
}

function createLockedBadge({ outline }: Emblem, { colors }: Theme): Emblem {
  return {
    outline,
    skyColors: [colors.surfaceRaised, colors.surfaceRaised],
    shapes: [{ d: LOCK_PATH, fill: colors.textSecondary, opacity: 0.5 }],
    frameShapes: [{ d: outline, stroke: colors.border, strokeWidth: 8 }],
  };
}
