import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { useFirstFew } from "../../outings/hooks/useFirstFew";
import { lowerAgreedFen, paidSoFar } from "../services/figures";
import { NightCost } from "./NightCost";
import { PersonRow } from "./PersonRow";

type PartListProps = { bill: Bill; /** Says who may choose to pay less. */ showAgreed?: boolean };

/** What each member would be asked for now, the viewer first. */
export function PartList({ bill, showAgreed }: PartListProps) {
  const { t } = useTranslation("bills");
  const me = useMe();
  const [lines, more] = useFirstFew(
    [...bill.split].sort((a, b) => Number(b.userId === me.id) - Number(a.userId === me.id)),
  );
  return (
    <Column gap="none">
      {lines.map((line) => {
        const agreedFen = showAgreed ? lowerAgreedFen(line) : undefined;
        const facts = [
          line.refundFen > 0 && t("part.getsBack"),
          paidSoFar(line) > 0 &&
            t("part.paid", { night: formatYuan(line.nightCostFen), paid: formatYuan(paidSoFar(line)) }),
          line.leftOut && t("split.leftOut"),
          agreedFen !== undefined &&
            t("split.aboveAgreed", { amount: formatYuan(Math.max(0, agreedFen - line.paidFen)) }),
        ];
        return (
          <PersonRow key={line.userId} person={line.person} detail={facts.filter(Boolean).join(" · ")}>
            <NightCost fen={line.requestFen - line.refundFen} />
          </PersonRow>
        );
      })}
      {more}
    </Column>
  );
}
