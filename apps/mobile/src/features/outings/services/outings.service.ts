import { api, formatYuan, type Outing } from "@nightlife/contract";
import { refresh, serverUrl, setCached, updateCached } from "../../../services";

export const outingInput = (id: string, invite?: string) => ({ params: { id }, ...(invite && { query: { invite } }) });

/** The lists that an outing appears in. */
export const OUTING_LISTS = [api.listMyOutings, api.listMyBookings, api.listOutings];

/** Shows a write's answer at once, wherever that outing is open. */
export function rememberOuting(outing: Outing) {
  setCached(api.getOuting, outingInput(outing.id), outing);
  updateCached(api.getOuting, outingInput(outing.id), () => outing);
}

export function refreshOuting(outingId: string) {
  for (const route of [api.getOuting, api.previewCancellation]) void refresh(route, { params: { id: outingId } });
  for (const list of OUTING_LISTS) void refresh(list);
}

export const inviteLink = (code: string) => serverUrl(`/i/${code}`);

/** "¥500 – ¥1,000", or one amount when more people would change nothing. */
export function likelyRange({ nowFen, whenFullFen }: NonNullable<Outing["viewer"]["likelyTotal"]>) {
  return nowFen === whenFullFen ? formatYuan(nowFen) : `${formatYuan(whenFullFen)} – ${formatYuan(nowFen)}`;
}
