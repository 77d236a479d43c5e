import { api, type ListedEvent } from "@nightlife/contract";
import { toast } from "../../../components/feedback";
import { call, updateCached, updateCachedItems } from "../../../services";

/** Sets an event's heart in everything that is cached. */
function showWantToGo(id: string, wantToGo: boolean) {
  const mark = <Item extends ListedEvent>(events: Item[]) =>
    events.map((event) => (event.id === id ? { ...event, wantToGo } : event));
  updateCached(api.getEvent, { params: { id } }, (event) => ({ ...event, wantToGo }));
  updateCachedItems(api.listEvents, {}, mark);
  updateCachedItems(api.listRecommended, {}, mark);
  updateCachedItems(api.listWantToGo, {}, mark);
}

const saving = new Map<string, { wanted: boolean }>();

/** Shows the heart at once. Quick taps are sent in turn, so the server ends on the last; a failure puts the heart back. */
export async function setWantToGo(id: string, wanted: boolean) {
  showWantToGo(id, wanted);
  const underWay = saving.get(id);
  if (underWay) return void (underWay.wanted = wanted);

  const latest = { wanted };
  saving.set(id, latest);
  let saved = !wanted;
  try {
    while (saved !== latest.wanted) {
      await call(saved ? api.unsaveEvent : api.saveEvent, { params: { id } });
      saved = !saved;
    }
  } catch (error) {
    toast.failure(error);
  }
  saving.delete(id);
  showWantToGo(id, saved);
}
