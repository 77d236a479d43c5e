import { api, formatYuan, type VenueMap } from "@nightlife/contract";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button } from "../../../components/ui";
import { useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { fits, type TableFilter } from "../services/marks";
import { BarNote } from "./BarNote";

type TablesBarProps = { eventId: string; map: VenueMap; filter: TableFilter; onClearFilter: () => void };

/** What to do next with no table held: pick a free one, ask for less, go to the one I have, or wait for one. */
export function TablesBar({ eventId, map, filter, onClearFilter }: TablesBarProps) {
  const { t } = useTranslation("booking");
  const wish = useWrite(api.wishForTable, { refreshes: [api.getMap] });
  const dropWish = useWrite(api.dropTableWish, { refreshes: [api.getMap] });
  const params = { id: eventId };

  const onSale = map.tables.filter(({ state }) => state !== "released");
  const fitting = onSale.filter((table) => fits(table, filter));
  const free = fitting.filter(({ state }) => state === "free");
  const { label, outingId } = map.tables.find((table) => table.outingId) ?? {};
  const wishedForThese = map.wish?.partySize === filter.partySize && map.wish.budgetFen === filter.budgetFen;

  const next = () => {
    if (free.length > 0) {
      const amount = formatYuan(Math.min(...free.map(({ minSpendFen }) => minSpendFen)));
      return <BarNote title={t("table.freeCount", { count: free.length })} detail={t("table.freeFrom", { amount })} />;
    }
    if (fitting.length === 0 && onSale.length > 0) {
      return (
        <>
          <BarNote title={t("filter.noneFit")} detail={t("filter.widen")} />
          <Button variant="outlined" label={t("filter.clear")} onPress={onClearFilter} />
        </>
      );
    }
    if (outingId) {
      return (
        <>
          <BarNote title={t("table.yours", { label })} detail={t("wish.noOthers")} />
          <Button label={t("openOuting")} onPress={() => go.resetTo("Outing", { outingId })} />
        </>
      );
    }
    return (
      <>
        <BarNote title={t("wish.allGone")} detail={t("wish.why")} />
        {!wishedForThese && (
          <Button
            needsNetwork
            icon={Bell}
            busy={wish.isPending}
            label={t("wish.ask")}
            onPress={() => wish.send({ params, body: filter })}
          />
        )}
      </>
    );
  };

  return (
    <>
      {next()}
      {map.wish && (
        <Banner
          tone="accent"
          icon={BellRing}
          message={t("wish.waiting")}
          action={{ label: t("wish.stop"), busy: dropWish.isPending, onPress: () => dropWish.send({ params }) }}
        />
      )}
    </>
  );
}
