import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../helpers/formatQuantity";
import { spacing } from "../../theme/tokens";
import type { License } from "../../types/license";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { ListRow } from "../Common/ListRow";

/** A license's name, which expands to the notices of the works under it and its text. */
export function LicenseRow({ license }: { license: License }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={license.name}
        subtitle={`${isExpanded ? "Hide" : "Show"} ${formatCount(license.works.length, "notice")} and the license`}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {license.works.map(({ name, notice }) => (
            <View key={name} accessible>
              <AppText variant="labelStrong">{name}</AppText>
              <AppText variant="footnote" color="textSecondary">
                {notice}
              </AppText>
            </View>
          ))}
          {license.paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="footnote" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingBottom: spacing.lg },
});
