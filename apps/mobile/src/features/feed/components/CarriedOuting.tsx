import type { OutingSummary } from "@nightlife/contract";
import { useLiveSeats } from "../../discovery/hooks/useLiveSeats";
import { OutingCard } from "../../outings/components/OutingCard";

type CarriedOutingProps = { outing: OutingSummary };

/** A post's outing with live seats. It disappears the moment that it goes private. */
export function CarriedOuting({ outing }: CarriedOutingProps) {
  const [live] = useLiveSeats([outing]);
  return live ? <OutingCard outing={live} /> : null;
}
