import { IconButton } from "../components/Common/IconButton";
import { LargeTitle } from "../components/Common/LargeTitle";
import { SceneHero } from "../components/Common/SceneHero";
import { SceneScreen } from "../components/Common/SceneScreen";
import { ChooseTrailCard } from "../components/Home/ChooseTrailCard";
import { CurrentTrailCard } from "../components/Home/CurrentTrailCard";
import { JourneyCard } from "../components/Home/JourneyCard";
import { NextTrails } from "../components/NextTrails/NextTrails";
import { isFinished } from "../domain/progress/attemptProgress";
import { useAppSelector } from "../hooks/useAppStore";
import { useRootNavigation } from "../hooks/useRootNavigation";
import { selectSetupProgress } from "../store/lastSetup/lastSetupSelectors";

/** The scene behind Home until a trail is chosen. */
const WELCOME_PARK_ID = "grte";

export function HomeScreen() {
  const navigation = useRootNavigation();
  const chosenTrail = useAppSelector(state => state.lastSetup.trail);
  const progress = useAppSelector(selectSetupProgress);
  const trail = progress?.attempt.trail ?? chosenTrail;
  const isTrailFinished = progress !== undefined && isFinished(progress);
  return (
    <SceneScreen
      scene={
        <SceneHero
          parkId={trail?.parkId ?? WELCOME_PARK_ID}
          heightFraction={0.43}
          hiker={isTrailFinished ? "resting" : "standing"}>
          <LargeTitle
            isOnScene
            overline={trail?.parkFullName ?? "Focus Timer Trails"}
            title={trail?.name ?? "The trail is calling"}
          />
          <IconButton
            variant="scene"
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </SceneHero>
      }>
      {trail ? (
        <CurrentTrailCard trail={trail} distanceSec={progress?.distanceSec ?? 0} />
      ) : (
        <ChooseTrailCard />
      )}
      {trail && isTrailFinished && <NextTrails finishedTrail={trail} />}
      <JourneyCard />
    </SceneScreen>
  );
}
