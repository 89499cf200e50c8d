import { useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Sets `isOpen` to false. Both buttons call it. */
  onClose: () => void;
  /** Runs after the sheet has closed, so keep the sheet mounted until then. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props) {
  const { isOpen, title, message, onClose, onConfirm, children } = props;
  const isConfirmed = useRef(false);

  function handleConfirm(): void {
    isConfirmed.current = true;
    onClose();
  }

  function handleClosed(): void {
    if (!isConfirmed.current) return;
    isConfirmed.current = false;
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onClosed={handleClosed}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? "danger" : "primary"}
        disabled={props.isConfirmDisabled}
        onPress={handleConfirm}
        style={styles.confirmButton}
      />
      <Button label={props.cancelLabel ?? "Cancel"} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  confirmButton: { marginTop: spacing.sm },
});
