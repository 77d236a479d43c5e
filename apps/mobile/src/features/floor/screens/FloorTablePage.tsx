import Armchair from "lucide-react-native/icons/armchair";
import { useTranslation } from "react-i18next";
import { Placard, QueryFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { go, type PageProps } from "../../../navigation";
import { TableDesk } from "../components/TableDesk";
import { useBoard } from "../hooks/useBoard";

export function FloorTablePage({ outingId }: PageProps<"FloorTable">) {
  const { t } = useTranslation("floor");
  const board = useBoard();
  const toBoard = { label: t("table.toBoard"), onPress: () => go.replace("Floor") };
  return (
    <QueryFrame query={board}>
      {({ tables }) => {
        const table = tables.find((listed) => listed.outingId === outingId);
        return table ? (
          <TableDesk key={outingId} table={table} />
        ) : (
          <PageFrame onRefresh={board.refetch}>
            <Placard icon={Armchair} title={t("table.gone")} message={t("table.goneDetail")} action={toBoard} />
          </PageFrame>
        );
      }}
    </QueryFrame>
  );
}
