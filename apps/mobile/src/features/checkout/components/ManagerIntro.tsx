import { api } from "@nightlife/contract";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Portrait, Row, Text } from "../../../components/ui";
import { useDates, useRead, useSocketEvent } from "../../../hooks";
import { go } from "../../../navigation";

type ManagerIntroProps = { outingId: string };

export function ManagerIntro({ outingId }: ManagerIntroProps) {
  const { t } = useTranslation("checkout");
  const dates = useDates();
  const { data: outing, refetch } = useRead(api.getOuting, { params: { id: outingId } });
  useSocketEvent("outing:changed", (change) => void (change.outingId === outingId && refetch()));
  if (!outing?.booking || !outing.managerThreadId) return null;

  const { manager, managerExpectedAt } = outing.booking;
  const threadId = outing.managerThreadId;
  const expected = () =>
    managerExpectedAt
      ? t("manager.expected", { time: dates.dayAndTime(managerExpectedAt, outing.event.venue.timeZone) })
      : t("manager.soon");
  return (
    <Card gap="md">
      <Row gap="md">
        {manager && <Portrait person={manager} />}
        <Column gap="none" grow>
          <Text bold>{manager ? t("manager.is", { name: manager.nickname }) : expected()}</Text>
          <Text variant="caption" color="inkSoft">
            {t(manager ? "manager.detail" : "manager.leaveWord")}
          </Text>
        </Column>
      </Row>
      <Button
        compact
        variant="outlined"
        icon={MessageCircle}
        label={t("manager.message")}
        onPress={() => go.to("Thread", { threadId })}
      />
    </Card>
  );
}
