import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { opacity, sizes } from "../../constants/tokens";

type TappableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: at least a thumb high, dimmed while pressed or disabled. */
export function Tappable({ style, disabled, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !props["aria-busy"] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacity.disabled },
  pressed: { opacity: opacity.pressed },
  target: { minHeight: sizes.touch },
});
