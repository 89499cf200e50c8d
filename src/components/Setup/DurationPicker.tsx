import { StyleSheet, View } from "react-native";
import {
  DURATION_ERROR,
  parsePlannedMin,
  PRESET_DURATIONS_MIN,
} from "../../domain/session/setupRules";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { selectPlannedWalk } from "../../store/lastSetup/lastSetupSelectors";
import { durationSelected } from "../../store/lastSetup/lastSetupSlice";
import { spacing } from "../../theme/tokens";
import { MAX_PLANNED_MIN, MIN_PLANNED_MIN } from "../../types/session";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { formatDistance } from "../Common/formatDistance";
import { Section } from "../Common/Section";
import { SplitRow } from "../Common/SplitRow";
import { TextField } from "../Common/TextField";
import { ArrivalHint } from "./ArrivalHint";
import { DurationOption } from "./DurationOption";

interface Props {
  /** The text of the custom field as typed; null while a preset is selected. */
  customText: string | null;
  onCustomTextChange: (customText: string | null) => void;
  showsErrors: boolean;
}

export function DurationPicker({ customText, onCustomTextChange, showsErrors }: Props) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const plannedMin = useAppSelector(state => state.lastSetup.plannedMin);
  const remainingDistanceSec = useAppSelector(selectPlannedWalk)?.remainingDistanceSec ?? Infinity;
  const walkedSec = Math.min(plannedMin * 60, remainingDistanceSec);
  const isValid = customText === null || parsePlannedMin(customText) !== null;
  // A single digit is not flagged until Start, since it can be the start of a valid number.
  const hasError = !isValid && (showsErrors || customText.length > 1);

  function selectDuration(durationMin: number): void {
    haptics.play("selection");
    dispatch(durationSelected(durationMin));
    onCustomTextChange(getCustomText(durationMin));
  }

  function changeCustomText(text: string): void {
    onCustomTextChange(text);
    const durationMin = parsePlannedMin(text);
    if (durationMin !== null) dispatch(durationSelected(durationMin));
  }

  return (
    <Section title="How long?">
      <Card>
        <SplitRow>
          <AppText variant="figureLarge">
            {isValid ? plannedMin : "–"}
            <AppText variant="label" color="textSecondary">
              {" min"}
            </AppText>
          </AppText>
          {isValid && (
            <AppText variant="bodyStrong" color="accentText">
              {`walks ${formatDistance(walkedSec)}`}
            </AppText>
          )}
        </SplitRow>
        <View role="radiogroup" aria-label="Duration" style={styles.options}>
          {PRESET_DURATIONS_MIN.map(durationMin => (
            <DurationOption
              key={durationMin}
              text={String(durationMin)}
              label={`${durationMin} minutes`}
              isSelected={customText === null && durationMin === plannedMin}
              onPress={() => selectDuration(durationMin)}
            />
          ))}
          <DurationOption
            text="Custom"
            label="Custom"
            isSelected={customText !== null}
            onPress={() => onCustomTextChange(String(plannedMin))}
          />
        </View>
        {customText !== null && (
          <TextField
            label="Custom minutes"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={customText}
            onChangeText={changeCustomText}
            error={hasError ? DURATION_ERROR : null}
            trailing={
              <AppText variant="caption" color="textSecondary">
                {`${MIN_PLANNED_MIN} to ${MAX_PLANNED_MIN} min`}
              </AppText>
            }
          />
        )}
        {isValid && (
          <ArrivalHint
            plannedMin={plannedMin}
            remainingDistanceSec={remainingDistanceSec}
            onSelectDuration={selectDuration}
          />
        )}
      </Card>
    </Section>
  );
}

/** Returns the `customText` that shows `plannedMin`: null for a preset. */
export function getCustomText(plannedMin: number): string | null {
  return PRESET_DURATIONS_MIN.includes(plannedMin) ? null : String(plannedMin);
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
