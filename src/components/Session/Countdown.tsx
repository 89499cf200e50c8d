import { formatCountdown, formatSpokenCountdown } from "../../helpers/formatTime";
import { useClockValue } from "../../hooks/useClockValue";
import type { ColorRole } from "../../theme/themes";
import { AppText } from "../Common/AppText";
import { LiveText } from "./LiveText";

interface Props {
  getRemainingSec: (nowMs: number) => number;
  color: ColorRole;
}

export function Countdown({ getRemainingSec, color }: Props) {
  const spokenLabel = useClockValue(nowMs => formatSpokenCountdown(getRemainingSec(nowMs)));
  return (
    <AppText
      variant="countdown"
      color={color}
      align="center"
      role="timer"
      aria-label={spokenLabel}
      numberOfLines={1}
      adjustsFontSizeToFit>
      <LiveText getText={nowMs => formatCountdown(getRemainingSec(nowMs))} />
    </AppText>
  );
}
