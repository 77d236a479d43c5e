import { createUserStore } from "./createUserStore";

export const useDrafts = createUserStore<Record<string, unknown>>("drafts", {});
