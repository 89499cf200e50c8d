import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { AttemptProgress } from "../../domain/progress/attemptProgress";
import { getWalkedSec } from "../../domain/progress/liveProgress";
import { getFocusedSec } from "../../domain/session/timer";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { selectSessionInProgress } from "../../store/activeSession/activeSessionSelectors";
import {
  abandonSession,
  pauseSession,
  resumeSession,
} from "../../store/activeSession/sessionThunks";
import { spacing } from "../../theme/tokens";
import type { Session } from "../../types/session";
import { Button } from "../Common/Button";
import { ConfirmSheet } from "../Common/ConfirmSheet";
import { formatSecAsMiles } from "../Common/formatDistance";

interface Props {
  session: Session;
  progress: AttemptProgress;
}

export function SessionControls({ session, progress }: Props) {
  const dispatch = useAppDispatch();
  const { clock, haptics } = useServices();
  const isStillInProgress = useAppSelector(selectSessionInProgress) !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const [walkedSec, setWalkedSec] = useState(0);
  const isPaused = session.state === "paused";

  function confirmEnd(): void {
    setWalkedSec(getWalkedSec(progress, getFocusedSec(session, clock.getNowMs())));
    setIsConfirming(true);
  }

  function togglePause(): void {
    haptics.play("impact");
    dispatch(isPaused ? resumeSession() : pauseSession());
  }

  return (
    <View style={styles.row}>
      <Button variant="secondary" label="End early" onPress={confirmEnd} style={styles.endButton} />
      <Button
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        onPress={togglePause}
        style={styles.pauseButton}
      />
      <ConfirmSheet
        isOpen={isConfirming && isStillInProgress}
        isDestructive
        title="End this hike early?"
        message={`The ${formatSecAsMiles(walkedSec)} miles you’ve walked on this hike won’t be added to the trail. Everything you earned before stays.`}
        confirmLabel="End hike"
        cancelLabel="Keep going"
        onClose={() => setIsConfirming(false)}
        onConfirm={() => dispatch(abandonSession())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  endButton: { flexGrow: 1 },
  pauseButton: { flexGrow: 5 },
});
