import { useRef, type RefObject } from "react";
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useReanimatedKeyboardAnimation,
} from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { sizes } from "../../constants/tokens";

/** `inset` is what lies at the screen's bottom that the keyboard may cover: the home bar's padding, or the tab bar. */
type RisingProps = ViewProps & { inset: number };

/** Shrinks to the space above the keyboard. KeyboardAvoidingView would measure a page that is still sliding in. */
export function AboveKeyboard({ inset, style, ...props }: RisingProps) {
  const { height: offset } = useReanimatedKeyboardAnimation();
  const lifted = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -offset.get() - inset) }));
  return <Animated.View style={[style, lifted]} {...props} />;
}

/** Rides on top of the keyboard. */
export function OnKeyboard({ inset, ...props }: RisingProps) {
  return <KeyboardStickyView offset={{ opened: inset }} {...props} />;
}

/** Keeps the focused field `clearance` above the keyboard. */
export function FieldScroller({ clearance, ...props }: ScrollViewProps & { clearance: number }) {
  return <KeyboardAwareScrollView bottomOffset={clearance} {...props} />;
}

/** Keeps the focused field in sight while `AboveKeyboard` shrinks it, which iOS doesn't do by itself. */
export function ShrinkingScroller(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const scrolled = useRef(0);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + sizes.iconLarge - layout.height);
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      onLayout={reveal}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
