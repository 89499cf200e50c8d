import { useState } from "react";
import { formatCount } from "../../helpers/formatQuantity";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { resetProgress } from "../../store/history/historyThunks";
import { AppText } from "../Common/AppText";
import { ConfirmSheet } from "../Common/ConfirmSheet";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Notice } from "../Common/Notice";
import { Section } from "../Common/Section";
import { TextField } from "../Common/TextField";

const CONFIRMATION_WORD = "RESET";
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function ResetSection() {
  const dispatch = useAppDispatch();
  const sessionCount = useAppSelector(state => state.history.sessions.length);
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState("");
  const [wasReset, setWasReset] = useState(false);

  function handleOpen(): void {
    setTypedText("");
    setWasReset(false);
    setIsOpen(true);
  }

  function handleConfirm(): void {
    dispatch(resetProgress());
    setWasReset(true);
  }

  return (
    <Section title="Start over">
      <ListGroup>
        <ListRow
          isDestructive
          icon="delete-outline"
          title="Reset all progress"
          onPress={handleOpen}
        />
      </ListGroup>
      {wasReset && sessionCount === 0 && (
        <Notice icon="check-circle-outline" message="Your progress was reset." />
      )}
      <ConfirmSheet
        isOpen={isOpen}
        isDestructive
        title="Reset all progress?"
        message={`This erases ${formatCount(sessionCount, "hike")}, all miles, badges and stamps, and your last intention and trail. It can’t be undone. Your settings, subscription and downloaded parks stay, and a used free hike stays used.`}
        confirmLabel="Reset progress"
        isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
        onClose={() => setIsOpen(false)}
        onConfirm={handleConfirm}>
        <AppText variant="labelStrong">{FIELD_LABEL}</AppText>
        <TextField
          label={FIELD_LABEL}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </ConfirmSheet>
    </Section>
  );
}
