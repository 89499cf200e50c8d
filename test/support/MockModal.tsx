import { useEffect, useRef } from "react";
import { View, type ModalProps } from "react-native";

/** Unlike the preset's mock, this one calls `onDismiss` after it closes, as iOS does. */
export default function MockModal({ visible = true, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);
  return visible ? <View>{children}</View> : null;
}
