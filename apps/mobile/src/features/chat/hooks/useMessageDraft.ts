import { useDraft } from "../../../hooks";

export const useMessageDraft = (threadId: string) => useDraft(`message:${threadId}`, "");
