import { StyleSheet, View } from "react-native";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useClockValue } from "../../hooks/useClockValue";
import { useStartHike } from "../../hooks/useStartHike";
import { breakEnded } from "../../store/activeSession/activeSessionSlice";
import { BREAK_MIN, dismissRecap } from "../../store/activeSession/sessionThunks";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { ButtonRow } from "../Common/ButtonRow";
import { Screen } from "../Common/Screen";
import { Illustration } from "../Illustration/Illustration";
import { Countdown } from "../Session/Countdown";

export function BreakView({ endsAt }: { endsAt: string }) {
  const dispatch = useAppDispatch();
  const { startHike, isStarting } = useStartHike();

  function getRemainingSec(nowMs: number): number {
    const remainingSec = Math.ceil((Date.parse(endsAt) - nowMs) / 1000);
    return Math.min(Math.max(remainingSec, 0), BREAK_MIN * 60);
  }

  const isOver = useClockValue(nowMs => getRemainingSec(nowMs) === 0);
  return (
    <Screen
      footer={
        <>
          <Button label="Hike again" icon="hiking" isLoading={isStarting} onPress={startHike} />
          <ButtonRow>
            <Button
              variant="secondary"
              label="Back to recap"
              onPress={() => dispatch(breakEnded())}
            />
            <Button
              variant="secondary"
              label="Done"
              onPress={() => void dispatch(dismissRecap())}
            />
          </ButtonRow>
        </>
      }>
      <View style={styles.content}>
        <Illustration name="break" />
        <AppText variant="titleMedium" align="center" role="heading">
          {isOver ? "Your break is over" : "Rest a moment"}
        </AppText>
        <Countdown color={isOver ? "textSecondary" : "text"} getRemainingSec={getRemainingSec} />
        <AppText color="textSecondary" align="center">
          {isOver ? "The trail is ready when you are." : "Stretch, get some water, look far away."}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.lg,
  },
});
