import { useRef, useState } from "react";

/**
 * Runs one asynchronous task at a time, and keeps the outcome of the latest. A call during a task
 * is ignored, so a double tap acts once. A task reports failure as an outcome and must not reject.
 */
export function useExclusiveTask<Name extends string, Outcome>() {
  const isRunning = useRef(false);
  const [runningTaskName, setRunningTaskName] = useState<Name | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function runTask(name: Name, task: () => Promise<Outcome | null>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTaskName(name);
    setOutcome(null);
    setOutcome(await task());
    setRunningTaskName(null);
    isRunning.current = false;
  }

  return { runTask, runningTaskName, outcome, clearOutcome: () => setOutcome(null) };
}
