import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { sizes } from "../../constants/tokens";
import { Icon } from "./Icon";
import { RowLabel } from "./RowLabel";
import { rowStyles } from "./rowStyles";
import { Tappable } from "./Tappable";

type CheckRowProps = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One choice of several. */
  radio?: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function CheckRow({ label, detail, checked, onChange, radio, disabled, leading, trailing }: CheckRowProps) {
  const [off, on] = radio ? [Circle, CircleDot] : [Square, SquareCheck];
  return (
    <Tappable
      role={radio ? "radio" : "checkbox"}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(radio || !checked)}
      style={rowStyles.row}
    >
      <Icon icon={checked ? on : off} color={checked ? "accentInk" : "inkSoft"} size={sizes.iconLarge} />
      {leading}
      <RowLabel label={label} detail={detail} />
      {trailing}
    </Tappable>
  );
}
