import { ScrollView, type ScrollViewProps } from "react-native";

/** It takes the focus, so that keys can scroll content that has nothing to press. */
const Scroller = (props: ScrollViewProps) => <ScrollView tabIndex={0} {...props} />;

// A browser resizes the page for its keyboard by itself.
export { View as AboveKeyboard, View as OnKeyboard } from "react-native";
export { Scroller as FieldScroller, Scroller as ShrinkingScroller };
