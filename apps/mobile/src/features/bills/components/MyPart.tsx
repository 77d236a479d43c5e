import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useMe } from "../../../hooks";
import { isClosed, paidSoFar } from "../services/figures";
import { Headline } from "./Headline";

export function MyPart({ bill }: { bill: Bill }) {
  const { t } = useTranslation("bills");
  const me = useMe();
  const mine = bill.split.find(({ userId }) => userId === me.id);
  if (!mine) return <Headline label={t("working.total")} fen={bill.totalFen} />;

  const closed = isClosed(bill);
  const note = t("part.note", { night: formatYuan(mine.nightCostFen), paid: formatYuan(paidSoFar(mine)) });
  const waitsForOthers = bill.state === "settling" && bill.viewer.role === "initiator";
  if (mine.refundFen > 0 && waitsForOthers)
    return <Headline label={t("part.backLater")} fen={mine.refundFen} note={note} color="success" />;
  if (mine.refundFen > 0)
    return (
      <Headline label={t(closed ? "part.back" : "part.backSoFar")} fen={mine.refundFen} note={note} color="success" />
    );
  if (closed && mine.requestFen === 0) return <Headline label={t("part.square")} fen={mine.nightCostFen} />;
  return <Headline label={t(closed ? "part.owe" : "part.oweSoFar")} fen={mine.requestFen} note={note} />;
}
