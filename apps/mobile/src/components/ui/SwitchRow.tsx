import { Switch, View } from "react-native";
import { useColors } from "../../hooks/useColors";
import { RowLabel } from "./RowLabel";
import { rowStyles } from "./rowStyles";

type SwitchRowProps = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps) {
  const colors = useColors();
  // react-native-web colours the thumb of a switch that is on by a prop of its own.
  const thumb = { thumbColor: colors.white, activeThumbColor: colors.white };
  return (
    <View style={rowStyles.row}>
      <RowLabel label={label} detail={detail} />
      <Switch
        aria-label={label}
        disabled={disabled}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.inkSoft, true: colors.accent }}
        {...thumb}
      />
    </View>
  );
}
