import { View } from "react-native";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type SegmentsProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
  disabled?: boolean;
};

export function Segments<const Value>({ options, value, onChange, label, disabled }: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text center bold={chosen} color={chosen ? "accentInk" : "inkSoft"}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.accentInk },
  segment: {
    borderColor: "transparent",
    borderRadius: radius.control,
    borderWidth: sizes.line,
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
  },
  track: { backgroundColor: colors.fill, borderRadius: radius.control, flexDirection: "row" },
}));
