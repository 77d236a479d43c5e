import { api, type Outing, type Route } from "@nightlife/contract";
import { useWrite } from "../../../hooks";
import { refresh } from "../../../services";
import { OUTING_LISTS, rememberOuting } from "../services/outings.service";

/** A write that answers with the outing. A refusal means that the screen was out of date, so it is read again. */
export function useOutingWrite<R extends Route & { response: typeof api.getOuting.response }>(route: R) {
  return useWrite(route, {
    refreshes: OUTING_LISTS,
    onSuccess: (outing) => rememberOuting(outing as Outing),
    onError: (error) => void (error.isRefusal && refresh(api.getOuting)),
  });
}
