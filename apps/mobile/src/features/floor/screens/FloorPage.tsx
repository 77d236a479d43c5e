import type { FloorTable } from "@nightlife/contract";
import Armchair from "lucide-react-native/icons/armchair";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { Button, PageFrame, SectionHeading, Segments } from "../../../components/ui";
import { go } from "../../../navigation";
import { TableCard } from "../components/TableCard";
import { UnsentCard } from "../components/UnsentCard";
import { useBoard } from "../hooks/useBoard";
import { useUnsentItems } from "../hooks/useUnsentItems";

const PERIODS = ["tonight", "earlier", "coming"] as const;

/** Each period's name, then its tables, mine first. */
const rowsOf = (tables: FloorTable[]) =>
  PERIODS.flatMap((period) => {
    const within = tables.filter((table) => table.period === period).sort((a, b) => Number(b.mine) - Number(a.mine));
    return within.length > 0 ? [period, ...within] : [];
  });

export function FloorPage() {
  const { t } = useTranslation("floor");
  const board = useBoard();
  const unsent = useUnsentItems();
  const [onlyMine, setOnlyMine] = useState(false);
  const tables = board.data?.tables;
  const shown = tables?.filter(({ mine }) => mine || !onlyMine);

  const filter = (onlyMine || tables?.some(({ mine }) => !mine)) && (
    <Segments
      value={onlyMine}
      onChange={setOnlyMine}
      options={[
        { value: false, label: t("board.all") },
        { value: true, label: t("board.mine") },
      ]}
    />
  );
  const refused = unsent
    .filter(({ refusal }) => refusal)
    .map((item) => <UnsentCard key={item.key} item={item} showTable />);

  return (
    <PageFrame
      scroll={false}
      header={filter}
      actions={<Button icon={ScanLine} label={t("scan.title")} onPress={() => go.to("ScanPass")} />}
    >
      <ListFrame
        list={{ data: shown && rowsOf(shown), error: board.error, refetch: board.refetch }}
        header={refused.length > 0 && refused}
        extraData={unsent}
        keyOf={(row) => (typeof row === "string" ? row : row.outingId)}
        getItemType={(row) => typeof row}
        renderItem={(row) =>
          typeof row === "string" ? (
            <SectionHeading title={t(`board.${row}`)} />
          ) : (
            <TableCard
              table={row}
              unsent={unsent.filter(({ outingId }) => outingId === row.outingId).length}
              onPress={() => go.to("FloorTable", { outingId: row.outingId })}
            />
          )
        }
        empty={{
          icon: Armchair,
          title: t(onlyMine ? "board.noneMine" : "board.empty"),
          message: t("board.emptyDetail"),
        }}
      />
    </PageFrame>
  );
}
