import { useRef, useState } from "react";
import { Keyboard, type ScrollViewInstance } from "react-native";
import { AppText } from "../components/Common/AppText";
import { Button } from "../components/Common/Button";
import { ListGroup } from "../components/Common/ListGroup";
import { Screen } from "../components/Common/Screen";
import { ScreenHeader } from "../components/Common/ScreenHeader";
import { ChosenTrailRow } from "../components/Setup/ChosenTrailRow";
import { DurationPicker, getCustomText } from "../components/Setup/DurationPicker";
import { IntentionField } from "../components/Setup/IntentionField";
import { SoundRow } from "../components/Setup/SoundRow";
import { ShieldToggleRow } from "../components/Shield/ShieldToggleRow";
import { getIntentionError, parsePlannedMin } from "../domain/session/setupRules";
import { useAppSelector } from "../hooks/useAppStore";
import { useServices } from "../hooks/useServices";
import { useStartHike } from "../hooks/useStartHike";
import type { RootScreenProps } from "../types/navigation";

/** Each change is saved at once, so leaving the screen loses nothing. */
export function SessionSetupScreen({ route }: RootScreenProps<"SessionSetup">) {
  const { haptics } = useServices();
  const { startHike, isStarting } = useStartHike();
  const setup = useAppSelector(state => state.lastSetup);
  const isFreeHike = useAppSelector(
    ({ entitlement }) => !entitlement.freeHikeUsed && !entitlement.active,
  );
  const [customText, setCustomText] = useState(getCustomText(setup.plannedMin));
  const [showsErrors, setShowsErrors] = useState(route.params?.showsErrors ?? false);
  const scrollRef = useRef<ScrollViewInstance>(null);

  function handleStart(): void {
    Keyboard.dismiss();
    const isDurationValid = customText === null || parsePlannedMin(customText) !== null;
    const areFieldsValid = isDurationValid && getIntentionError(setup.intention) === null;
    if (areFieldsValid && setup.trail) return void startHike();
    setShowsErrors(true);
    haptics.play("warning");
    if (areFieldsValid) scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title="Plan your hike" />}
      footer={<Button label="Start" icon="hiking" isLoading={isStarting} onPress={handleStart} />}>
      <IntentionField showsErrors={showsErrors} />
      <DurationPicker
        customText={customText}
        onCustomTextChange={setCustomText}
        showsErrors={showsErrors}
      />
      {isFreeHike && (
        <AppText variant="caption" color="textSecondary" align="center">
          Your first hike is free. More hikes need a subscription.
        </AppText>
      )}
      <ListGroup>
        <ChosenTrailRow showsErrors={showsErrors} />
        <SoundRow />
        <ShieldToggleRow />
      </ListGroup>
    </Screen>
  );
}
