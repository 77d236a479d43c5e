import { formatYuan, type Seat, type TicketTier } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { Badge, CheckRow } from "../../../components/ui";
import { LOOKS, seatLook } from "../services/marks";

type SeatListProps = { seats: Seat[]; tiers: TicketTier[]; onPick: (seat: Seat) => void; onRefresh: () => unknown };

export function SeatList({ seats, tiers, onPick, onRefresh }: SeatListProps) {
  const { t } = useTranslation("booking");
  return (
    <ListFrame
      gap="none"
      list={{ data: seats, error: null, refetch: onRefresh }}
      empty={{ title: t("map.empty") }}
      renderItem={(seat) => {
        const look = seatLook(seat);
        const tier = tiers.find(({ id }) => id === seat.tierId);
        return (
          <CheckRow
            label={t("seats.name", { label: seat.label })}
            detail={tier && `${tier.name} · ${formatYuan(tier.priceFen)}`}
            checked={seat.mine}
            disabled={seat.state === "sold"}
            onChange={() => onPick(seat)}
            trailing={<Badge label={t(`looks.${look === "taken" ? "sold" : look}`)} tone={LOOKS[look].tone} />}
          />
        );
      }}
    />
  );
}
