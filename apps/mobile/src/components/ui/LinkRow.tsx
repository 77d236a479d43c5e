import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { RowLabel } from "./RowLabel";
import { rowStyles } from "./rowStyles";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type LinkRowProps = {
  label: string;
  onPress: () => unknown;
  detail?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** An action that destroys something. It has no chevron. */
  danger?: boolean;
  disabled?: boolean;
};

export function LinkRow({ label, onPress, detail, value, icon, leading, trailing, danger, disabled }: LinkRowProps) {
  return (
    <Tappable disabled={disabled} onPress={() => onPress()} style={rowStyles.row}>
      {icon ? <Icon icon={icon} color={danger ? "danger" : "inkSoft"} /> : leading}
      <RowLabel label={label} detail={detail} color={danger ? "danger" : "ink"} />
      {!!value && <Text color="inkSoft">{value}</Text>}
      {trailing}
      {!danger && <Icon icon={ChevronRight} />}
    </Tappable>
  );
}
