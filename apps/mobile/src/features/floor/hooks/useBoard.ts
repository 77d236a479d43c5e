import { api } from "@nightlife/contract";
import { useRead } from "../../../hooks";

// Sockets tell a manager of their own tables only.
const COLLEAGUES_POLL_MS = 15_000;

export const useBoard = () => useRead(api.getFloor, {}, { refetchInterval: COLLEAGUES_POLL_MS });
