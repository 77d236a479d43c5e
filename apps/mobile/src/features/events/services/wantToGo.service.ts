import { api, type ListedEvent } from "@nightlife/contract";
import { call, updateCached, updateCachedItems } from "../../../services";
import { saveHeart } from "./saveHeart";

/** Sets an event's heart in everything that is cached. */
function showWantToGo(id: string, wantToGo: boolean) {
  const mark = <Item extends ListedEvent>(events: Item[]) =>
    events.map((event) => (event.id === id ? { ...event, wantToGo } : event));
  updateCached(api.getEvent, { params: { id } }, (event) => ({ ...event, wantToGo }));
  updateCachedItems(api.listEvents, {}, mark);
  updateCachedItems(api.listRecommended, {}, mark);
  updateCachedItems(api.listWantToGo, {}, mark);
}

/** Shows at once, and goes back if it can't be saved. */
export function setWantToGo(id: string, wanted: boolean) {
  showWantToGo(id, wanted);
  return saveHeart(id, wanted, {
    save: (on) => call(on ? api.saveEvent : api.unsaveEvent, { params: { id } }),
    onSettled: (on) => showWantToGo(id, on),
  });
}
