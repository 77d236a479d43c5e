import { api } from "@nightlife/contract";
import { QueryFrame } from "../../../components/feedback";
import { useRead } from "../../../hooks";
import { MembershipDesk } from "../components/MembershipDesk";

export function MembershipPage() {
  const server = useRead(api.getServerInfo);
  const status = useRead(api.getSubscription);
  return (
    <QueryFrame query={server}>
      {({ demo }) => (
        <QueryFrame query={status}>
          {({ subscription }) => (
            <MembershipDesk subscription={subscription} demo={!!demo} onRefresh={status.refetch} />
          )}
        </QueryFrame>
      )}
    </QueryFrame>
  );
}
