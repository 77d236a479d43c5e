import { formatYuan } from "@nightlife/contract";
import { StyleSheet } from "react-native";
import type { ColorName } from "../../constants/tokens";
import { Row } from "./Row";
import { RowLabel } from "./RowLabel";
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
    <Row accessible align="flex-start" gap="md" testID={testID}>
      <RowLabel label={label} detail={detail} color={strong ? "ink" : "inkSoft"} />
      <Text tabular variant={strong ? "heading" : "body"} color={color} style={styles.value}>
        {fen === undefined ? value : formatYuan(fen)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: "62%", textAlign: "right" } });
