import { api } from "@nightlife/contract";
import { useRead } from "../../../hooks/useRead";

export const useUnreadTotal = () => useRead(api.countUnread).data?.total ?? 0;
