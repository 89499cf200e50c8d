import { Button } from "../Common/Button";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Notice } from "../Common/Notice";
import { ScreenFooter } from "../Common/ScreenFooter";
import { useShieldSetup } from "../Shield/useShieldSetup";
import { OnboardingPage } from "./OnboardingPage";

/** The optional Screen Time step. */
export function ShieldStep({ onFinished }: { onFinished: () => void }) {
  const shield = useShieldSetup();
  const isReady = shield.availability === "ready";
  const isDenied = shield.availability === "denied" || shield.wasRefused;
  const isAnswered = isReady || isDenied;
  const chooseLabel = shield.actionLabel ?? "Choose apps";

  function renderOutcome() {
    if (shield.errorMessage) {
      return <Notice tone="error" icon="alert-circle-outline" message={shield.errorMessage} />;
    }
    if (isReady) {
      const message = `${shield.status} will be shielded while you hike.`;
      return <Notice icon="shield-check-outline" message={message} />;
    }
    if (isDenied) {
      const message = "No problem. Hikes work without it, and you can allow it later in Settings.";
      return <Notice icon="shield-off-outline" message={message} />;
    }
    if (!shield.hint || shield.isBusy) return null;
    return <Notice tone="warning" icon="shield-alert-outline" message={shield.hint} />;
  }

  return (
    <>
      <OnboardingPage
        parkId="jotr"
        pose="standing"
        overline="Optional"
        title="Keep the trail quiet">
        {renderOutcome()}
        <ListGroup>
          <ListRow
            icon="shield-check-outline"
            title="Shield distracting apps"
            subtitle="With Screen Time access, the apps you choose stay closed until your hike ends."
          />
          <ListRow
            icon="eye-off-outline"
            title="Your choice stays private"
            subtitle="iOS keeps the list. This app sees how many you chose, never which ones."
          />
        </ListGroup>
      </OnboardingPage>
      <ScreenFooter>
        {isAnswered ? (
          <>
            <Button label="Continue" onPress={onFinished} />
            <Button variant="link" label={chooseLabel} onPress={shield.chooseApps} />
          </>
        ) : (
          <>
            <Button label={chooseLabel} isLoading={shield.isBusy} onPress={shield.chooseApps} />
            <Button variant="link" label="Not now" onPress={onFinished} />
          </>
        )}
      </ScreenFooter>
    </>
  );
}
