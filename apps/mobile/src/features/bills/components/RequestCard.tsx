import { formatYuan, type PaymentRequest } from "@nightlife/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, Column, Row, Text } from "../../../components/ui";
import { go } from "../../../navigation";
import { usePaidNote } from "../hooks/usePaidNote";
import { RequestBadge } from "./RequestBadge";

type RequestCardProps = { request: PaymentRequest; title: string; leading?: ReactNode; children?: ReactNode };

export function RequestCard({ request, title, leading, children }: RequestCardProps) {
  const paidNote = usePaidNote();
  return (
    <Card testID="request" onPress={() => go.to("PayRequest", { requestId: request.id })}>
      <Row gap="md">
        {leading}
        <Column gap="xs" grow>
          <Row gap="md" align="flex-start">
            <Text grow numberOfLines={2}>
              {title}
            </Text>
            <Text bold tabular style={styles.amount}>
              {formatYuan(request.amountFen)}
            </Text>
          </Row>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="caption" color="inkSoft">
              {paidNote(request)}
            </Text>
            <RequestBadge request={request} />
          </Row>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
