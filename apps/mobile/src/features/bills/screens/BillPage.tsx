import { formatYuan, type Bill } from "@nightlife/contract";
import History from "lucide-react-native/icons/history";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryFrame } from "../../../components/feedback";
import { Button, Card, Column, LinkRow, PageFrame, SectionHeading, Text } from "../../../components/ui";
import { useDates, useMe } from "../../../hooks";
import { go, type PageProps } from "../../../navigation";
import { BillClock } from "../components/BillClock";
import { BillStatus } from "../components/BillStatus";
import { MemberItems } from "../components/MemberItems";
import { MyPart } from "../components/MyPart";
import { PartList } from "../components/PartList";
import { RefundList } from "../components/RefundList";
import { RequestList } from "../components/RequestList";
import { RequestPreview } from "../components/RequestPreview";
import { SpendMeter } from "../components/SpendMeter";
import { TermsSummary } from "../components/TermsSummary";
import { WorkingLines } from "../components/WorkingLines";
import { useBill } from "../hooks/useBill";
import { explainTotals } from "../services/explainRequest";
import { isClosed } from "../services/figures";

export function BillPage({ outingId }: PageProps<"Bill">) {
  const { t } = useTranslation("bills");
  const me = useMe();
  const dates = useDates();
  const query = useBill(outingId);
  const [previewing, setPreviewing] = useState(false);

  function actionsFor({ viewer, requests, state, event, items }: Bill) {
    const owed = requests.find((request) => request.payerId === me.id && request.state === "open");
    const toStaffMode = () => go.to("FloorTable", { outingId });
    if (owed) {
      const label = t("request.pay", { amount: formatYuan(owed.amountFen) });
      return <Button label={label} onPress={() => go.to("PayRequest", { requestId: owed.id })} />;
    }
    if (viewer.canRequestPayment)
      return <Button needsNetwork label={t("preview.title")} onPress={() => setPreviewing(true)} />;
    if (viewer.role === "manager" || viewer.canAddItems) return <Button label={t("staffMode")} onPress={toStaffMode} />;
    if (viewer.role === "initiator" && state === "live" && items.length > 0)
      return (
        <Text variant="caption" color="inkSoft" center>
          {t("preview.later", { time: dates.time(event.endsAt, event.venue.timeZone) })}
        </Text>
      );
    return null;
  }

  return (
    <QueryFrame query={query}>
      {(bill) => (
        <PageFrame onRefresh={query.refetch} actions={actionsFor(bill)}>
          <BillClock bill={bill} />
          <Text variant="caption" color="inkSoft">
            {[bill.outingTitle, bill.event.venue.name, bill.tableLabel].filter(Boolean).join(" · ")}
          </Text>
          <BillStatus bill={bill} />
          <Card gap="md">
            <MyPart bill={bill} />
            {bill.minSpendFen > 0 && !isClosed(bill) && <SpendMeter {...bill} />}
          </Card>
          {isClosed(bill) && bill.requests.length > 0 && <RequestList bill={bill} />}
          <RefundList bill={bill} />
          <Column gap="xs">
            <SectionHeading title={t("item.heading")} />
            <MemberItems bill={bill} />
          </Column>
          <Card>
            <WorkingLines lines={explainTotals(bill)} />
          </Card>
          {!isClosed(bill) && bill.state !== "cancelled" && (
            <Column gap="xs">
              <SectionHeading title={t("part.heading")} />
              <PartList bill={bill} />
            </Column>
          )}
          <Column gap="none">
            <TermsSummary bill={bill} />
            <LinkRow icon={History} label={t("log.title")} onPress={() => go.to("BillLog", { outingId })} />
          </Column>
          {previewing && bill.state === "live" && <RequestPreview bill={bill} onClose={() => setPreviewing(false)} />}
        </PageFrame>
      )}
    </QueryFrame>
  );
}
