import type { Person } from "@nightlife/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Portrait, Row, Text } from "../../../components/ui";
import { rowStyles } from "../../../components/ui/rowStyles";
import { useNames } from "../hooks/useNames";

type PersonRowProps = { person: Person; detail?: string; /** What stands beside the name. */ children: ReactNode };

export function PersonRow({ person, detail, children }: PersonRowProps) {
  const { nameOf } = useNames();
  return (
    <View accessible testID="person-row" style={rowStyles.row}>
      <Portrait person={person} size="small" />
      <Column gap="none" grow>
        <Row gap="md" align="flex-start">
          <Text grow numberOfLines={2}>
            {nameOf(person)}
          </Text>
          {children}
        </Row>
        {!!detail && (
          <Text variant="caption" color="inkSoft">
            {detail}
          </Text>
        )}
      </Column>
    </View>
  );
}
