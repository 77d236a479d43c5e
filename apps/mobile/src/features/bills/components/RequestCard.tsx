import { formatYuan, type PaymentRequest } from "@nightlife/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card, Column, Row, Text } from "../../../components/ui";
import { RowLabel } from "../../../components/ui/RowLabel";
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
        <RowLabel label={title} detail={paidNote(request)} />
        <Column gap="xs" align="flex-end" style={styles.figures}>
          <Text bold tabular>
            {formatYuan(request.amountFen)}
          </Text>
          <RequestBadge request={request} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { flexShrink: 0 } });
