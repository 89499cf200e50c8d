import { ScrollView, StyleSheet } from "react-native";
import {
  getIntentionError,
  getIntentionLength,
  MAX_INTENTION_LENGTH,
} from "../../domain/session/setupRules";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectRecentIntentions } from "../../store/history/historySelectors";
import { intentionChanged } from "../../store/lastSetup/lastSetupSlice";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Chip } from "../Common/Chip";
import { Section } from "../Common/Section";
import { TextField } from "../Common/TextField";

/** Text over the limit is flagged and never cut, so neither a paste nor an emoji is damaged. */
export function IntentionField({ showsErrors }: { showsErrors: boolean }) {
  const dispatch = useAppDispatch();
  const intention = useAppSelector(state => state.lastSetup.intention);
  const recentIntentions = useAppSelector(selectRecentIntentions).filter(
    recentIntention => recentIntention !== intention.trim(),
  );
  const length = getIntentionLength(intention);
  const isTooLong = length > MAX_INTENTION_LENGTH;
  return (
    <Section title="What will you finish?">
      <TextField
        label="Intention"
        placeholder="One thing to get done"
        returnKeyType="done"
        value={intention}
        onChangeText={text => dispatch(intentionChanged(text))}
        error={showsErrors || isTooLong ? getIntentionError(intention) : null}
        trailing={
          <AppText
            variant="footnote"
            color={isTooLong ? "danger" : "textSecondary"}
            aria-label={`${length} of ${MAX_INTENTION_LENGTH} characters`}>
            {`${length}/${MAX_INTENTION_LENGTH}`}
          </AppText>
        }
      />
      {recentIntentions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.recentList}
          contentContainerStyle={styles.recentChips}>
          {recentIntentions.map(recentIntention => (
            <Chip
              key={recentIntention}
              icon="history"
              label={recentIntention}
              onPress={() => dispatch(intentionChanged(recentIntention))}
            />
          ))}
        </ScrollView>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  recentList: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  recentChips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
