import { formatYuan } from "@nightlife/contract";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../constants/tokens";
import { Row } from "./Row";
import { Text } from "./Text";

type FactRowProps = {
  label: string;
  detail?: string;
  /** An amount. Use `value` for any other fact. */
  fen?: number;
  value?: string;
  /** A total. */
  strong?: boolean;
  color?: ColorName;
  testID?: string;
};

export function FactRow({ label, detail, fen, value, strong, color, testID }: FactRowProps) {
  return (
    <View accessible testID={testID}>
      <Row align="flex-start" gap="md">
        <Text grow color={strong ? "ink" : "inkSoft"}>
          {label}
        </Text>
        <Text tabular variant={strong ? "heading" : "body"} color={color} style={styles.value}>
          {fen === undefined ? value : formatYuan(fen)}
        </Text>
      </Row>
      {!!detail && (
        <Text variant="caption" color="inkSoft">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: "62%", textAlign: "right" } });
