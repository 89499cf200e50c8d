import { useEffect, useState } from "react";
import type { AppServices } from "../services/AppServices";
import { openStore, type OpenStoreResult } from "../store/openStore";

const SLOW_LAUNCH_MS = 3000;

/** `failed` means that `openStore` rejected; a storage fault gives `unreadable`. */
type LaunchState = OpenStoreResult | { status: "opening" | "slow" | "failed" };

/** Opens the store for the lifetime of the caller. During a retry, `launch` keeps the last failure. */
export function useOpenStore(services: AppServices) {
  const [launch, setLaunch] = useState<LaunchState>({ status: "opening" });
  const [isRetrying, setIsRetrying] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const cancelTimer = services.clock.startTimer(
      () => setLaunch({ status: "slow" }),
      SLOW_LAUNCH_MS,
    );
    const opening = openStore(services).catch((): LaunchState => ({ status: "failed" }));
    void opening.then(result => {
      cancelTimer();
      setLaunch(result);
      setIsRetrying(false);
    });
    return () => {
      cancelTimer();
      void opening.then(result => result.status === "ready" && result.close());
    };
  }, [services, retryCount]);

  /** Has no effect during a retry, since two open stores would overwrite each other's keys. */
  function retryLaunch(): void {
    if (isRetrying) return;
    setIsRetrying(true);
    setRetryCount(retryCount + 1);
  }

  return { launch, isRetrying, retryLaunch };
}
