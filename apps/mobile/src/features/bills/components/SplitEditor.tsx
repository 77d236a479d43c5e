import { api, describeIssue, formatYuan, plainYuan, typedYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner, toast } from "../../../components/feedback";
import {
  AmountField,
  Button,
  CheckRow,
  Column,
  Divider,
  FactRow,
  PageFrame,
  Row,
  SectionHeading,
  SwitchRow,
  Text,
} from "../../../components/ui";
import { useDraft, useLanguage, useWrite } from "../../../hooks";
import { useNames } from "../hooks/useNames";
import { choiceOf, isSameSet, withChoice, withTerms } from "../services/figures";
import { rereadBill } from "../services/liveBill.service";
import { MemberItems } from "./MemberItems";
import { NightCost } from "./NightCost";
import { PersonRow } from "./PersonRow";

type Draft = { shareDeposit?: boolean; leftOut?: string[]; cap?: string };

export function SplitEditor({ bill }: { bill: Bill }) {
  const { t } = useTranslation(["bills", "common"]);
  const language = useLanguage();
  const { nameOf } = useNames();
  const [draft, saveDraft, discard] = useDraft<Draft>(`split:${bill.outingId}`, {});
  const save = useWrite(api.changeOuting, {
    refreshes: [api.getOuting],
    onSuccess: async () => {
      await rereadBill(bill.outingId);
      discard();
      toast.show(t("split.saved"));
    },
  });
  const change = (changes: Draft) => {
    save.reset();
    saveDraft((current) => ({ ...current, ...changes }));
  };

  const canChange = bill.viewer.canChangeSplit;
  const canCap = canChange || (bill.viewer.role === "initiator" && bill.state === "settling");
  const saved = choiceOf(bill);
  const cap = (canCap ? draft.cap : undefined) ?? (saved.capFen === null ? "" : plainYuan(saved.capFen));
  const typedCap = cap.trim() === "" ? undefined : typedYuan.safeParse(cap);
  const [capIssue] = typedCap?.error?.issues ?? [];
  const { shareDeposit = saved.shareDeposit, leftOut = saved.leftOut } = canChange ? draft : {};
  const capFen = capIssue ? saved.capFen : (typedCap?.data ?? null);

  const preview = withTerms(bill, { shareDeposit, leftOut, capFen });
  const stillLeftOut = choiceOf(preview).leftOut;
  const body = {
    ...(shareDeposit !== saved.shareDeposit && { shareDeposit }),
    ...(capFen !== saved.capFen && { capFen }),
    ...(!isSameSet(stillLeftOut, saved.leftOut) && { leftOut: stillLeftOut }),
  };
  const capRefusal = save.error?.field === "capFen" ? save.error.message : undefined;

  const actions = Object.keys(body).length > 0 && (
    <>
      <Banner tone="danger" message={capRefusal ? undefined : save.error?.message} />
      <Row>
        <Button grow variant="outlined" label={t("split.undo")} onPress={discard} />
        <Button
          grow
          needsNetwork
          label={t("split.save")}
          disabled={!!capIssue}
          busy={save.isPending}
          onPress={() => save.mutate({ params: { id: bill.outingId }, body })}
        />
      </Row>
    </>
  );

  return (
    <PageFrame actions={actions}>
      {!canChange && <Banner message={t(canCap ? "split.capOnly" : "split.readOnly")} />}
      <Column gap="none">
        <SectionHeading title={t("split.wholeNight")} />
        <Text variant="caption" color="inkSoft">
          {t(canChange ? "split.wholeNightHint" : "split.wholeNightDetail")}
        </Text>
        {preview.split.map(({ userId, person, nightCostFen, partFen, agreedPartFen, leftOut: isLeftOut }, index) => {
          const cost = <NightCost fen={nightCostFen} wasFen={bill.split[index]?.nightCostFen} />;
          const notes = [
            index === 0 && t("split.initiator"),
            isLeftOut && t("split.leftOut"),
            partFen > (agreedPartFen ?? Infinity) && t("split.aboveAgreed", { amount: formatYuan(agreedPartFen ?? 0) }),
          ];
          const detail = notes.filter(Boolean).join(" · ");
          return canChange && index > 0 ? (
            <CheckRow
              key={userId}
              label={nameOf(person)}
              detail={detail}
              checked={!isLeftOut}
              onChange={(checked) => change({ leftOut: withChoice(leftOut, userId, !checked) })}
              trailing={cost}
            />
          ) : (
            <PersonRow key={userId} person={person} detail={detail}>
              {cost}
            </PersonRow>
          );
        })}
      </Column>
      <FactRow strong label={t("working.total")} fen={preview.totalFen} />
      <Divider />
      {canChange ? (
        <SwitchRow
          label={t("split.shareDeposit")}
          detail={t(shareDeposit ? "split.depositOn" : "split.depositOff")}
          value={shareDeposit}
          onChange={(value) => change({ shareDeposit: value })}
        />
      ) : (
        <FactRow
          label={t("split.deposit")}
          detail={t(shareDeposit ? "split.depositOn" : "split.depositOff")}
          fen={bill.depositFen}
        />
      )}
      {canCap ? (
        <AmountField
          label={t("split.cap")}
          placeholder={t("split.noCap")}
          hint={t("split.capHint")}
          error={capIssue ? describeIssue(capIssue, language) : capRefusal}
          value={cap}
          onChangeText={(typed) => change({ cap: typed })}
        />
      ) : (
        <FactRow label={t("split.cap")} fen={capFen ?? undefined} value={t("split.noCap")} />
      )}
      <Column gap="xs">
        <SectionHeading title={t("split.byItem")} />
        {canChange && bill.items.length > 0 && (
          <Text variant="caption" color="inkSoft">
            {t("split.byItemHint")}
          </Text>
        )}
        <MemberItems bill={preview} />
      </Column>
    </PageFrame>
  );
}
