import { api, limits } from "@nightlife/contract";
import { usePagedRead } from "../../../hooks/usePagedRead";

/** The largest page, so that one cached answer has every ticket that a door could ask for. */
export const useMyTickets = () => usePagedRead(api.listMyTickets, { query: { limit: limits.maxPageSize } });
