import { formatYuan, limits, sumFen, type Seat, type TicketTier } from "@nightlife/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";
import { Button } from "../../../components/ui";
import { go } from "../../../navigation";
import { firstLapse } from "../services/placeChanges";
import { BarNote } from "./BarNote";

type SeatsBarProps = { mine: Seat[]; tiers: TicketTier[]; anyFree: boolean; settling: boolean };

// Other people's seats change all the time.
const unchanged = ({ mine, ...rest }: SeatsBarProps, { mine: nextMine, ...nextRest }: SeatsBarProps) =>
  shallow(mine, nextMine) && shallow(rest, nextRest);

export const SeatsBar = memo(function SeatsBar({ mine, tiers, anyFree, settling }: SeatsBarProps) {
  const { t } = useTranslation("booking");
  const count = mine.length;
  const totalFen = sumFen(mine.map(({ tierId }) => tiers.find(({ id }) => id === tierId)?.priceFen ?? 0));
  const note = () => {
    if (count > 0) {
      const labels = mine.map(({ label }) => label).join(" · ");
      return (
        <BarNote
          oneLine
          title={t("seats.held", { count })}
          detail={labels}
          heldUntil={new Date(firstLapse(mine)).toISOString()}
        />
      );
    }
    if (!anyFree) return <BarNote title={t("seats.allGone")} detail={t("wish.why")} />;
    return <BarNote oneLine title={t("seats.pick")} detail={t("seats.pickDetail", { max: limits.seatsPerHold })} />;
  };
  return (
    <>
      {note()}
      <Button
        needsNetwork
        disabled={count === 0 || settling}
        label={count > 0 ? t("seats.checkOutFor", { amount: formatYuan(totalFen) }) : t("seats.checkOut")}
        onPress={() => go.to("Checkout", { kind: "ticket", seatIds: mine.map(({ id }) => id).join(",") })}
      />
    </>
  );
}, unchanged);
