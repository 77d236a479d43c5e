import { QueryFrame } from "../../../components/feedback";
import type { PageProps } from "../../../navigation";
import { OutingView } from "../components/OutingView";
import { useLiveOuting } from "../hooks/useLiveOuting";

export function OutingPage({ outingId, invite }: PageProps<"Outing">) {
  const { query, now } = useLiveOuting(outingId, invite);
  return (
    <QueryFrame query={query}>
      {(outing) => <OutingView outing={outing} now={now} inviteCode={invite} onRefresh={query.refetch} />}
    </QueryFrame>
  );
}
