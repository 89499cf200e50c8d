import { StyleSheet, View } from "react-native";
import { getExtensionMin } from "../../domain/session/transitions";
import { formatCount, formatShieldSelection } from "../../helpers/formatQuantity";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { extendSession } from "../../store/activeSession/sessionThunks";
import { selectShieldAvailability } from "../../store/device/deviceSelectors";
import type { RootState } from "../../store/storeTypes";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import type { Session } from "../../types/session";
import { AppText } from "../Common/AppText";
import { Tag } from "../Common/Tag";
import { Touchable } from "../Common/Touchable";
import { SessionSoundButton } from "../Sound/SessionSoundButton";

function selectIsShieldWorking(state: RootState): boolean {
  return selectShieldAvailability(state) === "ready" && !state.status.hasFailed.shield;
}

export function SessionTopBar({ session }: { session: Session }) {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const shieldSelection = useAppSelector(state => state.device.shieldStatus.selection);
  const isShieldWorking = useAppSelector(selectIsShieldWorking);
  const extensionMin = getExtensionMin(session);

  function handleExtend(): void {
    haptics.play("selection");
    dispatch(extendSession());
  }

  return (
    <View style={styles.bar}>
      <SessionSoundButton />
      <View style={styles.status}>
        {session.state === "paused" && <Tag variant="scene" icon="pause" label="Paused" />}
        {session.shielded && isShieldWorking && (
          <Tag
            variant="scene"
            icon="shield-check-outline"
            label={`${formatShieldSelection(shieldSelection)} shielded`}
          />
        )}
      </View>
      {extensionMin > 0 ? (
        <Touchable
          aria-label={`Add ${formatCount(extensionMin, "minute")}`}
          onPress={handleExtend}
          style={[styles.control, styles.extendButton]}>
          <AppText variant="bodyStrong" color="onScene">{`+${extensionMin}`}</AppText>
        </Touchable>
      ) : (
        <View style={styles.control} />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    status: {
      flex: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      gap: spacing.xs,
    },
    control: { minWidth: size.touchTarget, minHeight: size.touchTarget },
    extendButton: {
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.sceneControl,
    },
  });
