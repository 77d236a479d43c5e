import { api, type FloorTable, type Person } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner, confirm, QueryFrame, toast } from "../../../components/feedback";
import { LinkRow, Portrait, Sheet, Text } from "../../../components/ui";
import { useRead, useWrite } from "../../../hooks";
import { useUnsentItems } from "../hooks/useUnsentItems";

type HandOverSheetProps = { table: FloorTable; onClose: () => void };

export function HandOverSheet({ table, onClose }: HandOverSheetProps) {
  const { t } = useTranslation("floor");
  const params = { id: table.outingId };
  const colleagues = useRead(api.listColleagues, { params });
  const handOver = useWrite(api.handOver, { refreshes: [api.getFloor] });
  // Only the table's manager can add items, so these would be refused afterwards.
  const blocked = useUnsentItems(table.outingId).length > 0;

  async function handTo({ id: managerId, nickname: name }: Person) {
    const title = t("table.handOverTo", { table: table.tableLabel, name });
    if (!(await confirm({ title, message: t("table.handOverDetail"), confirmLabel: t("table.handOver") }))) return;
    if (!(await handOver.send({ params, body: { managerId } }))) return;
    onClose();
    toast.show(t("table.handedOver", { name }));
  }

  return (
    <Sheet visible title={t("table.handOver")} onClose={onClose}>
      {blocked && <Banner tone="warning" message={t("table.handOverBlocked")} />}
      <QueryFrame inline query={colleagues}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="inkSoft">{t("table.noColleagues")}</Text>
          ) : (
            items.map((colleague) => (
              <LinkRow
                key={colleague.id}
                label={colleague.nickname}
                detail={t("table.load", { count: colleague.openTables })}
                leading={<Portrait person={colleague} />}
                disabled={blocked || handOver.isPending}
                onPress={() => handTo(colleague)}
              />
            ))
          )
        }
      </QueryFrame>
    </Sheet>
  );
}
