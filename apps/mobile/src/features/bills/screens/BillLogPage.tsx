import { api, formatYuan, type Bill, type BillLogEntry, type ItemFields } from "@nightlife/contract";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { Card, PageFrame, Text } from "../../../components/ui";
import { useDates, usePagedRead } from "../../../hooks";
import type { PageProps } from "../../../navigation";
import { useBill } from "../hooks/useBill";
import { useNames } from "../hooks/useNames";

const factsOf = ({ name, qty, unitFen }: ItemFields) => `${name} · ${qty} × ${formatYuan(unitFen)}`;

function LogCard({ entry, bill }: { entry: BillLogEntry; bill: Bill | undefined }) {
  const { t } = useTranslation("bills");
  const dates = useDates();
  const { nickname, namesOf } = useNames();
  const { action, at, by, before, after, forUserIds, reason } = entry;
  const takers = bill && forUserIds && (namesOf(bill, forUserIds) || t("item.common"));
  return (
    <Card accessible tabIndex={0} gap="xs">
      <Text bold>{by ? t(`log.${action}`, { name: nickname(by) }) : t("log.automatic")}</Text>
      {before && (
        <Text color="inkSoft" style={{ textDecorationLine: "line-through" }}>
          {factsOf(before)}
        </Text>
      )}
      {after && <Text>{factsOf(after)}</Text>}
      {!!takers && <Text>{t("log.for", { names: takers })}</Text>}
      {!!reason && <Text>“{reason}”</Text>}
      <Text variant="caption" color="inkSoft">
        {dates.dayAndTime(at, bill?.event.venue.timeZone)}
      </Text>
    </Card>
  );
}

export function BillLogPage({ outingId }: PageProps<"BillLog">) {
  const { t } = useTranslation("bills");
  const bill = useBill(outingId).data;
  const list = usePagedRead(api.listBillLog, { params: { id: outingId } });
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={list}
        gap="sm"
        extraData={bill}
        renderItem={(entry) => <LogCard entry={entry} bill={bill} />}
        empty={{ icon: History, title: t("log.empty"), message: t("log.emptyDetail") }}
      />
    </PageFrame>
  );
}
