import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { paidSoFar } from "../services/figures";
import { NightCost } from "./NightCost";
import { PersonRow } from "./PersonRow";

/** What each member would be asked for now, the viewer first. */
export function PartList({ bill }: { bill: Bill }) {
  const { t } = useTranslation("bills");
  const me = useMe();
  const lines = [...bill.split].sort((a, b) => Number(b.userId === me.id) - Number(a.userId === me.id));
  return (
    <Column gap="none">
      {lines.map((line) => {
        const facts = [
          line.refundFen > 0 && t("part.getsBack"),
          paidSoFar(line) > 0 &&
            t("part.paid", { night: formatYuan(line.nightCostFen), paid: formatYuan(paidSoFar(line)) }),
          line.leftOut && t("split.leftOut"),
        ];
        return (
          <PersonRow key={line.userId} person={line.person} detail={facts.filter(Boolean).join(" · ")}>
            <NightCost fen={line.requestFen - line.refundFen} />
          </PersonRow>
        );
      })}
    </Column>
  );
}
