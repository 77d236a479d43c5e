import type { ScrollViewProps, ViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

/** Shrinks to the space above the keyboard. `inset` is bottom padding that the keyboard may cover. */
export function AboveKeyboard({ inset = 0, ...props }: ViewProps & { inset?: number }) {
  return <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-inset} {...props} />;
}

/** Rides on top of the keyboard. */
export function OnKeyboard({ inset = 0, ...props }: ViewProps & { inset?: number }) {
  return <KeyboardStickyView offset={{ opened: inset }} {...props} />;
}

/** Keeps the focused field `clearance` above the keyboard. */
export function FieldScroller({ clearance, ...props }: ScrollViewProps & { clearance: number }) {
  return <KeyboardAwareScrollView bottomOffset={clearance} {...props} />;
}
