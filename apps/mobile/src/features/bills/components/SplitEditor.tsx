import type { Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import {
  AmountField,
  Button,
  Column,
  FactRow,
  PageFrame,
  Row,
  SectionHeading,
  SwitchRow,
  Text,
} from "../../../components/ui";
import { useSplitDraft } from "../hooks/useSplitDraft";
import { MemberItems } from "./MemberItems";
import { WholeNights } from "./WholeNights";

export function SplitEditor({ bill }: { bill: Bill }) {
  const { t } = useTranslation("bills");
  const draft = useSplitDraft(bill);
  const { canChange, canCap, preview, change } = draft;
  const depositDetail = t(preview.shareDeposit ? "split.depositOn" : "split.depositOff");

  const actions = draft.edited && (
    <>
      <Banner tone="danger" message={draft.failure} />
      <Row>
        <Button grow variant="outlined" label={t("split.undo")} onPress={draft.undo} />
        <Button
          grow
          needsNetwork
          label={t("split.save")}
          disabled={!draft.valid}
          busy={draft.busy}
          onPress={draft.save}
        />
      </Row>
    </>
  );

  return (
    <PageFrame actions={actions}>
      {!canChange && <Banner message={t(canCap ? "split.capOnly" : "split.readOnly")} />}
      {canChange ? (
        <SwitchRow
          label={t("split.shareDeposit")}
          detail={depositDetail}
          value={preview.shareDeposit}
          onChange={(shareDeposit) => change({ shareDeposit })}
        />
      ) : (
        <FactRow
          label={t("split.deposit")}
          detail={depositDetail}
          fen={bill.tableLabel ? bill.depositFen : undefined}
        />
      )}
      {canCap ? (
        <AmountField
          label={t("split.cap")}
          placeholder={t("split.noCap")}
          hint={t("split.capHint")}
          error={draft.capError}
          value={draft.cap}
          onChangeText={(cap) => change({ cap })}
        />
      ) : (
        <FactRow label={t("split.cap")} fen={bill.capFen ?? undefined} value={t("split.noCap")} />
      )}
      {bill.tableLabel ? (
        <WholeNights
          bill={bill}
          preview={preview}
          onLeaveOut={canChange ? (leftOut) => change({ leftOut }) : undefined}
        />
      ) : (
        canChange && <Banner message={t("split.noTable")} />
      )}
      {bill.items.length > 0 && (
        <Column gap="xs">
          <SectionHeading title={t("split.byItem")} />
          {canChange && (
            <Text variant="caption" color="inkSoft">
              {t("split.byItemHint")}
            </Text>
          )}
          <MemberItems bill={preview} />
        </Column>
      )}
    </PageFrame>
  );
}
