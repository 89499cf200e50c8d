import { useEffect } from "react";
import { formatSecAsMiles } from "../components/Common/formatDistance";
import { LargeTitle } from "../components/Common/LargeTitle";
import { SceneHero } from "../components/Common/SceneHero";
import { SceneScreen } from "../components/Common/SceneScreen";
import { NextTrails } from "../components/NextTrails/NextTrails";
import { BreakView } from "../components/Recap/BreakView";
import { IntentionMark } from "../components/Recap/IntentionMark";
import { RecapActions } from "../components/Recap/RecapActions";
import { RecapSummaryCard } from "../components/Recap/RecapSummaryCard";
import { RewardList } from "../components/Recap/RewardList";
import type { Recap } from "../domain/progress/recap";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "../hooks/useAppStore";
import { useLastDefined } from "../hooks/useLastDefined";
import { useServices } from "../hooks/useServices";
import { selectRecap } from "../store/activeSession/activeSessionSelectors";
import { dismissRecap } from "../store/activeSession/sessionThunks";

export function RecapScreen() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const recap = useLastDefined(useAppSelector(selectRecap));
  const breakEndsAt = useAppSelector(state => state.activeSession.breakEndsAt);
  const isCompleted = recap?.session.state === "completed";

  const resultLabel = isCompleted ? "Hike complete" : "Hike ended early";
  useAnnouncement(resultLabel);

  useEffect(() => {
    if (isCompleted) haptics.play("success");
  }, [haptics, isCompleted]);

  if (!recap) return null;
  if (breakEndsAt !== null) return <BreakView endsAt={breakEndsAt} />;
  const { trail } = recap.progress.attempt;
  return (
    <SceneScreen
      scene={
        <SceneHero
          parkId={trail.parkId}
          heightFraction={0.42}
          hiker={recap.hasFinishedTrail ? "resting" : "standing"}>
          <LargeTitle isOnScene align="center" overline={resultLabel} title={formatTitle(recap)} />
        </SceneHero>
      }
      footer={<RecapActions recap={recap} />}>
      <RecapSummaryCard recap={recap} />
      <RewardList recap={recap} />
      <IntentionMark session={recap.session} />
      {recap.hasFinishedTrail && (
        <NextTrails finishedTrail={trail} onSelected={() => void dispatch(dismissRecap())} />
      )}
    </SceneScreen>
  );
}

function formatTitle({ session, hasFinishedTrail }: Recap): string {
  if (session.state === "abandoned") return "The trail will wait";
  if (hasFinishedTrail) return "You made it";
  return `${formatSecAsMiles(session.creditedDistanceSec)} miles farther`;
}
