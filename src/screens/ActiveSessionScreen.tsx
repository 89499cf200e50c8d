import { SceneScreen } from "../components/Common/SceneScreen";
import { RouteCard } from "../components/Session/RouteCard";
import { ServiceNotices } from "../components/Session/ServiceNotices";
import { SessionControls } from "../components/Session/SessionControls";
import { SessionScene } from "../components/Session/SessionScene";
import { SessionSoundNotice } from "../components/Sound/SessionSoundNotice";
import { useAppSelector } from "../hooks/useAppStore";
import { useLastDefined } from "../hooks/useLastDefined";
import { selectHikeInProgress } from "../store/activeSession/activeSessionSelectors";
import { ThemeContext } from "../theme/ThemeContext";
import { darkTheme } from "../theme/themes";

export function ActiveSessionScreen() {
  const hike = useLastDefined(useAppSelector(selectHikeInProgress));
  if (!hike) return null;
  return (
    <ThemeContext value={darkTheme}>
      <SceneScreen scene={<SessionScene {...hike} />} footer={<SessionControls {...hike} />}>
        <SessionSoundNotice />
        <ServiceNotices />
        <RouteCard {...hike} />
      </SceneScreen>
    </ThemeContext>
  );
}
