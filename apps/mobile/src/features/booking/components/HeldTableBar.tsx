import { api, formatYuan, type Table } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Button, Row } from "../../../components/ui";
import { useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { BarNote } from "./BarNote";

type HeldTableBarProps = { table: Table; bookingId: string };

export function HeldTableBar({ table: { id, label, depositFen, heldUntil }, bookingId }: HeldTableBarProps) {
  const { t } = useTranslation("booking");
  const release = useWrite(api.releaseTable, { refreshes: [api.getMap, api.getOuting, api.quoteOrder] });
  return (
    <>
      <BarNote
        title={t("hold.title", { label })}
        detail={t("hold.detail", { amount: formatYuan(depositFen) })}
        heldUntil={heldUntil ?? undefined}
      />
      <Row align="stretch">
        <Button
          needsNetwork
          variant="outlined"
          busy={release.isPending}
          label={t("hold.giveUp")}
          onPress={() => release.send({ params: { id } })}
        />
        <Button
          grow
          needsNetwork
          label={t("hold.resume")}
          onPress={() => go.to("Checkout", { kind: "deposit", bookingId })}
        />
      </Row>
    </>
  );
}
