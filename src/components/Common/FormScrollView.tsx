import { createContext, useCallback, useRef, type RefObject } from "react";
import {
  ScrollView,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from "react-native";
import { spacing } from "../../theme/tokens";

/** Takes the view of the field that has the focus, or null when it loses it. */
export const FocusedFieldContext = createContext<(field: HostInstance | null) => void>(() => {});

/** Leaves room for a field's error message. */
const FIELD_MARGIN = spacing.xxl + spacing.lg;

interface Props extends Omit<ScrollViewProps, "onLayout"> {
  ref?: RefObject<ScrollViewInstance | null>;
}

/** Keeps the focused `TextField` visible when the keyboard reduces this view's height. */
export function FormScrollView({ ref, ...scrollViewProps }: Props) {
  const fallbackRef = useRef<ScrollViewInstance>(null);
  const scrollRef = ref ?? fallbackRef;
  const focusedField = useRef<HostInstance>(null);
  const setFocusedField = useCallback((field: HostInstance | null) => {
    focusedField.current = field;
  }, []);

  function revealFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    focusedField.current?.measureLayout(content, (_x, y, _width, height) => {
      const offsetY = Math.max(y + height + FIELD_MARGIN - viewportHeight, 0);
      scrollRef.current?.scrollTo({ y: offsetY, animated: false });
    });
  }

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        {...scrollViewProps}
      />
    </FocusedFieldContext>
  );
}
