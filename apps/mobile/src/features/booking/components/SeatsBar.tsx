import { formatYuan, limits, sumFen, type Seat, type TicketTier } from "@nightlife/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";
import { Button, Column, Row, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { go } from "../../../navigation";
import { HoldRing } from "../../checkout/components/HoldRing";
import { firstLapse } from "../services/placeChanges";

type SeatsBarProps = { mine: Seat[]; tiers: TicketTier[]; settling: boolean };

// Other people's seats change all the time.
const unchanged = (before: SeatsBarProps, after: SeatsBarProps) =>
  shallow(before.mine, after.mine) && before.tiers === after.tiers && before.settling === after.settling;

export const SeatsBar = memo(function SeatsBar({ mine, tiers, settling }: SeatsBarProps) {
  const { t } = useTranslation("booking");
  const count = mine.length;
  const totalFen = sumFen(mine.map(({ tierId }) => tiers.find(({ id }) => id === tierId)?.priceFen ?? 0));
  // The bar keeps its height when the first seat is held, so that the plan doesn't move under the next tap.
  return (
    <>
      <Row gap="md" style={{ minHeight: sizes.control }}>
        {count > 0 && <HoldRing until={new Date(firstLapse(mine)).toISOString()} />}
        <Column gap="none" grow aria-live="polite">
          <Text bold>{count > 0 ? t("seats.held", { count }) : t("seats.pick")}</Text>
          <Text variant="caption" color="inkSoft" numberOfLines={1}>
            {count > 0
              ? mine.map(({ label }) => label).join(" · ")
              : t("seats.pickDetail", { max: limits.seatsPerHold })}
          </Text>
        </Column>
      </Row>
      <Button
        needsNetwork
        disabled={count === 0 || settling}
        label={count > 0 ? t("seats.checkOutFor", { amount: formatYuan(totalFen) }) : t("seats.checkOut")}
        onPress={() => go.to("Checkout", { kind: "ticket", seatIds: mine.map(({ id }) => id).join(",") })}
      />
    </>
  );
}, unchanged);
