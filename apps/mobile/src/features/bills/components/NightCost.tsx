import { formatYuan } from "@nightlife/contract";
import { StyleSheet } from "react-native";
import { Column, Text } from "../../../components/ui";

type NightCostProps = { fen: number; wasFen?: number };

/** Someone's whole night in a preview, and how far the change moves it. */
export function NightCost({ fen, wasFen = fen }: NightCostProps) {
  return (
    <Column gap="none" align="flex-end" style={styles.cost}>
      <Text bold tabular>
        {formatYuan(fen)}
      </Text>
      {fen !== wasFen && (
        <Text variant="caption" tabular color={fen > wasFen ? "warning" : "success"}>
          {(fen > wasFen ? "+" : "") + formatYuan(fen - wasFen)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ cost: { flexShrink: 0 } });
