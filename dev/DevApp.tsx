import { useSyncExternalStore } from "react";
import { AppRoot } from "../src/app/AppRoot";
import type { DevEnvironment } from "./DevEnvironment";

/** The app with the stand-ins of `environment`, mounted anew at each relaunch. */
export function DevApp({ environment }: { environment: DevEnvironment }) {
  const launchCount = useSyncExternalStore(
    onChange => environment.observe(onChange),
    () => environment.state.launchCount,
  );
  return <AppRoot key={launchCount} services={environment.services} />;
}
