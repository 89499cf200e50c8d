import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useSystemLinks } from "../../hooks/useSystemLinks";
import type { NotificationPermission } from "../../services/notifier/Notifier";
import { requestNotificationPermission } from "../../store/device/deviceThunks";
import { spacing } from "../../theme/tokens";
import { FieldError } from "../Common/FieldError";
import { Icon } from "../Common/Icon";
import { ListRow } from "../Common/ListRow";

const STATUS_TEXTS: Record<NotificationPermission, string> = {
  granted: "On. You get an alert when a hike or break ends.",
  denied: "Off. Open Settings to get an alert when a hike ends.",
  notDetermined: "Tap to get an alert when a hike ends.",
};
const REQUEST_ERROR_MESSAGE = "Notifications couldn’t be turned on. Try again.";

export function NotificationRow() {
  const dispatch = useAppDispatch();
  const links = useSystemLinks();
  const permission = useAppSelector(state => state.device.notificationPermission);
  const hasFailed = useAppSelector(state => state.status.hasFailed.notifier);
  // iOS shows its prompt once. After that, only the Settings app changes the permission.
  const canPrompt = permission === "notDetermined";
  const errorMessage = canPrompt && hasFailed ? REQUEST_ERROR_MESSAGE : links.errorMessage;
  return (
    <View>
      <ListRow
        icon={permission === "denied" ? "bell-off-outline" : "bell-outline"}
        title="Notifications"
        subtitle={STATUS_TEXTS[permission]}
        trailing={canPrompt ? undefined : <Icon name="open-in-new" color="textSecondary" />}
        onPress={canPrompt ? () => dispatch(requestNotificationPermission()) : links.openSettings}
      />
      {errorMessage && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.md },
});
