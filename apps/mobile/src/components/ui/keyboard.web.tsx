// A browser resizes the page for its keyboard by itself.
export {
  View as AboveKeyboard,
  View as OnKeyboard,
  ScrollView as FieldScroller,
  ScrollView as ShrinkingScroller,
} from "react-native";
