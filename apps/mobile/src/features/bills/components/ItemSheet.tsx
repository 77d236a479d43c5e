import { api, formatYuan, type Bill, type BillItem } from "@nightlife/contract";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, toast } from "../../../components/feedback";
import { Button, CheckRow, Column, FactRow, SectionHeading, Sheet, Text } from "../../../components/ui";
import { useDates, useMe, useWrite } from "../../../hooks";
import { useNames } from "../hooks/useNames";
import { closeUnlessEdited } from "../services/closeUnlessEdited";
import { amountOf, isSameSet, withChoice, withItem } from "../services/figures";
import { NightCost } from "./NightCost";

type ItemSheetProps = { bill: Bill; item: BillItem; onClose: () => void };

/** An item as a member sees it. Mount it with the item's id as its key. */
export function ItemSheet({ bill, item, onClose }: ItemSheetProps) {
  const { t } = useTranslation(["bills", "common"]);
  const me = useMe();
  const dates = useDates();
  const { nameOf, namesOf } = useNames();
  const [picked, setPicked] = useState<string[]>();
  const chosen = picked ?? item.forUserIds;
  const params = { id: bill.outingId, itemId: item.id };
  const assign = useWrite(api.assignItem, { refreshes: [api.getBill], onSuccess: onClose });
  const claim = useWrite(api.claimItem, { refreshes: [api.getBill], onSuccess: onClose });
  const question = useWrite(api.questionItem, {
    refreshes: [api.getBill],
    onSuccess: () => toast.show(t("item.questionSent")),
  });

  const live = bill.state === "live";
  const canAssign = live && bill.viewer.role === "initiator";
  const canClaim = live && bill.viewer.role === "member" && !item.forUserIds.includes(me.id);
  const preview = withItem(bill, { ...item, forUserIds: canClaim ? [...chosen, me.id] : chosen });
  const myNight = ({ split }: Bill) => formatYuan(split.find(({ userId }) => userId === me.id)?.nightCostFen ?? 0);
  const edited = canAssign && !isSameSet(chosen, item.forUserIds);
  const asked = item.questionedBy.includes(me.id);

  const questionButton = !asked && (
    <Button
      needsNetwork
      variant="outlined"
      icon={CircleQuestionMark}
      label={t("item.question")}
      busy={question.isPending}
      onPress={() => question.send({ params })}
    />
  );
  const actions = (
    <>
      {!canAssign && questionButton}
      {canClaim && (
        <Button needsNetwork label={t("item.claim")} busy={claim.isPending} onPress={() => claim.send({ params })} />
      )}
      {canAssign && (
        <Button
          needsNetwork
          label={t("common:save")}
          disabled={!edited}
          busy={assign.isPending}
          onPress={() => assign.send({ params, body: { userIds: chosen } })}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={item.name} onClose={() => closeUnlessEdited(edited, onClose)} actions={actions}>
      <FactRow
        strong
        label={`${item.qty} × ${formatYuan(item.unitFen)}`}
        detail={dates.dayAndTime(item.addedAt, bill.event.venue.timeZone)}
        fen={amountOf(item)}
      />
      {item.questionedBy.length > 0 && (
        <Banner tone="warning" message={t("item.waiting", { names: namesOf(bill, item.questionedBy) })} />
      )}
      {canAssign && questionButton}
      {canAssign ? (
        <Column gap="none">
          <SectionHeading title={t("item.whoFor")} />
          <Text variant="caption" color="inkSoft">
            {t("item.whoForHint")}
          </Text>
          {preview.split.map(({ userId, person, nightCostFen }, index) => (
            <CheckRow
              key={userId}
              label={nameOf(person)}
              checked={chosen.includes(userId)}
              onChange={(checked) => setPicked(withChoice(chosen, userId, checked))}
              trailing={<NightCost fen={nightCostFen} wasFen={bill.split[index]?.nightCostFen} />}
            />
          ))}
        </Column>
      ) : (
        <FactRow label={t("item.for")} value={namesOf(bill, item.forUserIds) || t("item.common")} />
      )}
      {canClaim && (
        <Banner
          title={t("item.claimCost", { from: myNight(bill), to: myNight(preview) })}
          message={t(item.forUserIds.length > 0 ? "item.claimShared" : "item.claimAlone")}
        />
      )}
    </Sheet>
  );
}
