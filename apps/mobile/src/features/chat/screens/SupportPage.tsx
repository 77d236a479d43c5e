import { api } from "@nightlife/contract";
import { QueryFrame } from "../../../components/feedback";
import { useRead } from "../../../hooks";
import { ThreadPage } from "./ThreadPage";

export function SupportPage() {
  const query = useRead(api.openSupportThread, {}, { staleTime: Infinity });
  return <QueryFrame query={query}>{({ threadId }) => <ThreadPage threadId={threadId} />}</QueryFrame>;
}
