import { api, formatYuan, type VenueMap } from "@nightlife/contract";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, Column, Row, Text } from "../../../components/ui";
import { useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { HoldRing } from "../../checkout/components/HoldRing";
import { fits, type TableFilter } from "../services/marks";

type TablesBarProps = { eventId: string; map: VenueMap; filter: TableFilter };

/** What to do next about a table: finish paying for mine, pick a free one, or wait for one. */
export function TablesBar({ eventId, map, filter }: TablesBarProps) {
  const { t } = useTranslation("booking");
  const release = useWrite(api.releaseTable, { refreshes: [api.getMap, api.getOuting, api.quoteOrder] });
  const wish = useWrite(api.wishForTable, { refreshes: [api.getMap] });
  const dropWish = useWrite(api.dropTableWish, { refreshes: [api.getMap] });
  const params = { id: eventId };

  const held = map.tables.find(({ state, bookingId }) => state === "held" && bookingId);
  if (held?.bookingId && held.heldUntil) {
    const { id, label, depositFen, bookingId } = held;
    return (
      <>
        <Row gap="md">
          <HoldRing until={held.heldUntil} />
          <Column gap="none" grow>
            <Text bold>{t("hold.title", { label })}</Text>
            <Text variant="caption" color="inkSoft">
              {t("hold.detail", { amount: formatYuan(depositFen) })}
            </Text>
          </Column>
        </Row>
        <Row>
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

  const fitting = map.tables.filter((table) => table.state !== "released" && fits(table, filter));
  const free = fitting.filter(({ state }) => state === "free");
  const waiting = map.wish && (
    <Banner
      tone="accent"
      icon={BellRing}
      message={t("wish.waiting")}
      action={{ label: t("wish.stop"), busy: dropWish.isPending, onPress: () => dropWish.send({ params }) }}
    />
  );
  const lowest = formatYuan(Math.min(...free.map(({ minSpendFen }) => minSpendFen)));
  const [title, detail] =
    free.length > 0
      ? [t("table.freeCount", { count: free.length }), t("table.freeFrom", { amount: lowest })]
      : fitting.length > 0
        ? [t("wish.allGone"), t("wish.why")]
        : [t("filter.noneFit"), t("filter.widen")];
  const wishedForThese = map.wish?.partySize === filter.partySize && map.wish.budgetFen === filter.budgetFen;

  return (
    <>
      <Column gap="none" aria-live="polite">
        <Text bold>{title}</Text>
        <Text variant="caption" color="inkSoft">
          {detail}
        </Text>
      </Column>
      {free.length === 0 && fitting.length > 0 && !wishedForThese ? (
        <Button
          needsNetwork
          icon={Bell}
          busy={wish.isPending}
          label={t("wish.ask")}
          onPress={() => wish.send({ params, body: filter })}
        />
      ) : (
        waiting
      )}
    </>
  );
}
