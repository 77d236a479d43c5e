import { api, type Seat } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { useWrite } from "../../../hooks";
import { haptics, refresh } from "../../../services";
import { changeMyPlaces } from "../services/mapQuery";
import { withMySeat } from "../services/placeChanges";

/** A tap holds a seat or gives it up. The server decides who gets one, and how many. */
export function useSeatHolds(eventId: string) {
  const { t } = useTranslation("booking");
  const [pendingSeatIds, setPending] = useState<string[]>([]);
  // After a timeout the seat may be mine after all.
  const onError = () => void refresh(api.getMap, { params: { id: eventId } });
  const hold = useWrite(api.holdSeat, {
    onSuccess: ({ heldUntil }, { params }) => {
      haptics.tick();
      changeMyPlaces(eventId, (map) => withMySeat(map, params.id, heldUntil));
    },
    onError,
  });
  const release = useWrite(api.releaseSeat, {
    onSuccess: (_done, { params }) => changeMyPlaces(eventId, (map) => withMySeat(map, params.id, null)),
    onError,
  });

  async function toggle({ id, label, state, mine }: Seat) {
    if (pendingSeatIds.includes(id)) return;
    if (state === "sold") return toast.failure(t("seats.sold", { label }));
    setPending((ids) => [...ids, id]);
    await (mine ? release : hold).send({ params: { id } });
    setPending((ids) => ids.filter((other) => other !== id));
  }

  return { toggle, pendingSeatIds };
}
