import { formatYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { CheckRow, Column, Divider, FactRow, SectionHeading, Text } from "../../../components/ui";
import { useFirstFew } from "../../outings/hooks/useFirstFew";
import { useNames } from "../hooks/useNames";
import { choiceOf, lowerAgreedFen, withChoice } from "../services/figures";
import { NightCost } from "./NightCost";
import { PersonRow } from "./PersonRow";

type WholeNightsProps = { bill: Bill; preview: Bill; onLeaveOut?: (userIds: string[]) => void };

/** What the night costs each person under the previewed terms, and how far that is from the saved ones. */
export function WholeNights({ bill, preview, onLeaveOut }: WholeNightsProps) {
  const { t } = useTranslation("bills");
  const { nameOf } = useNames();
  const [lines, more] = useFirstFew(preview.split);
  return (
    <Column gap="none">
      <SectionHeading title={t("split.wholeNight")} />
      <Text variant="caption" color="inkSoft">
        {t(onLeaveOut ? "split.wholeNightHint" : "split.wholeNightDetail")}
      </Text>
      {lines.map((line, index) => {
        const { userId, person, nightCostFen, leftOut } = line;
        const cost = <NightCost fen={nightCostFen} wasFen={bill.split[index]?.nightCostFen} />;
        const agreedFen = lowerAgreedFen(line);
        const notes = [
          index === 0 && bill.viewer.role !== "initiator" && t("split.initiator"),
          leftOut && t("split.leftOut"),
          agreedFen !== undefined && t("split.aboveAgreed", { amount: formatYuan(agreedFen) }),
        ];
        const detail = notes.filter(Boolean).join(" · ");
        return onLeaveOut && index > 0 ? (
          <CheckRow
            key={userId}
            label={nameOf(person)}
            detail={detail}
            checked={!leftOut}
            onChange={(checked) => onLeaveOut(withChoice(choiceOf(preview).leftOut, userId, !checked))}
            trailing={cost}
          />
        ) : (
          <PersonRow key={userId} person={person} detail={detail}>
            {cost}
          </PersonRow>
        );
      })}
      {more}
      <Column gap="md">
        <Divider />
        <FactRow strong label={t("working.total")} fen={preview.totalFen} />
      </Column>
    </Column>
  );
}
