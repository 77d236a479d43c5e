import type { Bill } from "@nightlife/contract";
import History from "lucide-react-native/icons/history";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, LinkRow, PageFrame, SectionHeading, Text } from "../../../components/ui";
import { go } from "../../../navigation";
import { useBillActions } from "../hooks/useBillActions";
import { explainTotals } from "../services/explainRequest";
import { isClosed } from "../services/figures";
import { BillClock } from "./BillClock";
import { BillStatus } from "./BillStatus";
import { MemberItems } from "./MemberItems";
import { MyPart } from "./MyPart";
import { PartList } from "./PartList";
import { RefundList } from "./RefundList";
import { RequestList } from "./RequestList";
import { RequestPreview } from "./RequestPreview";
import { SpendMeter } from "./SpendMeter";
import { TermsSummary } from "./TermsSummary";
import { WorkingLines } from "./WorkingLines";

type BillViewProps = { bill: Bill; onRefresh: () => unknown };

export function BillView({ bill, onRefresh }: BillViewProps) {
  const { t } = useTranslation(["bills", "outings"]);
  const [previewing, setPreviewing] = useState(false);
  const actions = useBillActions(bill, () => setPreviewing(true));
  const { outingId, tableLabel, outingTitle, event } = bill;
  const closed = isClosed(bill);

  return (
    <PageFrame onRefresh={onRefresh} actions={actions}>
      <BillClock bill={bill} />
      <Text variant="caption" color="inkSoft" numberOfLines={2}>
        {[t("outings:table", { label: tableLabel }), outingTitle, event.venue.name].join(" · ")}
      </Text>
      <BillStatus bill={bill} />
      <Card gap="md">
        <MyPart bill={bill} />
        {bill.minSpendFen > 0 && !closed && <SpendMeter {...bill} />}
      </Card>
      {closed && <RequestList bill={bill} />}
      <RefundList bill={bill} />
      <Column gap="xs">
        <SectionHeading title={t("item.heading")} />
        <MemberItems bill={bill} />
      </Column>
      <Card>
        <WorkingLines lines={explainTotals(bill)} />
      </Card>
      {!closed && (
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
  );
}
