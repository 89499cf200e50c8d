import { useExclusiveTask } from "./useExclusiveTask";
import { useServices } from "./useServices";

/** Opens the Settings app or a web page. `errorMessage` is set if iOS refused the latest request. */
export function useSystemLinks() {
  const { system } = useServices();
  const { runTask, outcome } = useExclusiveTask<"open", string>();

  function openLink(open: () => Promise<void>, errorMessage: string): Promise<void> {
    return runTask("open", () =>
      open().then(
        () => null,
        () => errorMessage,
      ),
    );
  }

  return {
    errorMessage: outcome,
    openSettings: () =>
      openLink(
        () => system.openSettings(),
        "Settings couldn’t be opened. Open it from your Home Screen instead.",
      ),
    openUrl: (url: string) =>
      openLink(() => system.openUrl(url), `The page couldn’t be opened. You can read it at ${url}`),
  };
}
