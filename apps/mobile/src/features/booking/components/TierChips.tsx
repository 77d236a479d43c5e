import { formatYuan, type TicketTier } from "@nightlife/contract";
import { Chip, ChipRow } from "../../../components/ui";

type TierChipsProps = { tiers: TicketTier[]; tierId: string | null; onChange: (tierId: string | null) => void };

/** Each tier's price. Choosing one picks out its seats on the plan. */
export function TierChips({ tiers, tierId, onChange }: TierChipsProps) {
  return (
    <ChipRow>
      {tiers
        .filter(({ seated }) => seated)
        .map(({ id, name, priceFen }) => (
          <Chip
            key={id}
            label={`${formatYuan(priceFen)} · ${name}`}
            selected={id === tierId}
            onPress={() => onChange(id === tierId ? null : id)}
          />
        ))}
    </ChipRow>
  );
}
