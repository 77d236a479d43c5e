import type { Person } from "@nightlife/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Portrait } from "../../../components/ui";
import { RowLabel } from "../../../components/ui/RowLabel";
import { rowStyles } from "../../../components/ui/rowStyles";
import { useNames } from "../hooks/useNames";

type PersonRowProps = { person: Person; detail?: string; /** What stands on the right. */ children: ReactNode };

export function PersonRow({ person, detail, children }: PersonRowProps) {
  const { nameOf } = useNames();
  return (
    <View accessible testID="person-row" style={rowStyles.row}>
      <Portrait person={person} size="small" />
      <RowLabel label={nameOf(person)} detail={detail} />
      {children}
    </View>
  );
}
