import { api } from "@nightlife/contract";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Placard, QueryFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { useRead } from "../../../hooks";
import type { PageProps } from "../../../navigation";
import { InviteView } from "../components/InviteView";
import { outingInput } from "../services/outings.service";

export function InvitePage({ outingId }: PageProps<"Invite">) {
  const { t } = useTranslation("outings");
  const query = useRead(api.getOuting, outingInput(outingId));
  return (
    <QueryFrame query={query}>
      {(outing) =>
        outing.inviteCode ? (
          <InviteView outing={outing} code={outing.inviteCode} />
        ) : (
          <PageFrame>
            <Placard icon={Lock} title={t("invite.membersOnly")} />
          </PageFrame>
        )
      }
    </QueryFrame>
  );
}
