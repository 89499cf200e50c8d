import { useEffect, useState } from "react";
import type { AppServices } from "../services/AppServices";
import { openStore, type OpenStoreResult } from "../store/openStore";

/** Opens the store for the lifetime of the caller. `result` is null during the first read. */
export function useOpenStore(services: AppServices): {
  result: OpenStoreResult | null;
  retry: () => void;
} {
  const [result, setResult] = useState<OpenStoreResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const opening = openStore(services);
    void opening.then(setResult);
    return () => void opening.then(opened => opened.status === "ready" && opened.close());
  }, [services, retryCount]);

  return { result, retry: () => setRetryCount(count => count + 1) };
}
