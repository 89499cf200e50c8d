import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface Props {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 60;

export function SearchField({ label, query, onChangeQuery, autoFocus }: Props) {
  return (
    <TextField
      label={label}
      placeholder={label}
      icon="magnify"
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        query !== "" && (
          <View style={styles.clearButton}>
            <IconButton icon="close" label="Clear search" onPress={() => onChangeQuery("")} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
