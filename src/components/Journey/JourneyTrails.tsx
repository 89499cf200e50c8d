import { useState } from "react";
import type { AttemptProgress } from "../../domain/progress/attemptProgress";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useLastDefined } from "../../hooks/useLastDefined";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { restartTrail } from "../../store/history/historyThunks";
import { selectWalkedTrails } from "../../store/journey/journeySelectors";
import { trailSelected } from "../../store/lastSetup/lastSetupSlice";
import { ConfirmSheet } from "../Common/ConfirmSheet";
import { formatDistance } from "../Common/formatDistance";
import { JourneyEmptyState } from "./JourneyEmptyState";
import { JourneyList } from "./JourneyList";
import { WalkedTrailCard } from "./WalkedTrailCard";

export function JourneyTrails({ todayDate }: { todayDate: string }) {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const walkedTrails = useAppSelector(selectWalkedTrails);
  const [progressToRestart, setProgressToRestart] = useState<AttemptProgress | null>(null);
  const sheetProgress = useLastDefined(progressToRestart);

  function continueTrail({ attempt }: AttemptProgress): void {
    dispatch(trailSelected(attempt.trail));
    navigation.navigate("Tabs", { screen: "Home" });
  }

  return (
    <>
      <JourneyList
        data={walkedTrails}
        keyExtractor={({ progress }) => progress.attempt.trail.id}
        renderItem={({ item }) => (
          <WalkedTrailCard
            {...item}
            todayDate={todayDate}
            onContinue={() => continueTrail(item.progress)}
            onRestart={() => setProgressToRestart(item.progress)}
          />
        )}
        ListEmptyComponent={
          <JourneyEmptyState
            illustration="no-trails"
            title="No trails walked yet"
            message="Every trail you start keeps your place here."
          />
        }
      />
      {sheetProgress && (
        <ConfirmSheet
          isOpen={progressToRestart !== null}
          title={`Restart ${sheetProgress.attempt.trail.name}?`}
          message={
            `You go back from ${formatDistance(sheetProgress.distanceSec)} to the trailhead. ` +
            "Your lifetime miles, finishes and stamps stay."
          }
          confirmLabel="Restart trail"
          onClose={() => setProgressToRestart(null)}
          onConfirm={() => dispatch(restartTrail(sheetProgress.attempt.trail.id))}
        />
      )}
    </>
  );
}
