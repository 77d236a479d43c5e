import { api } from "@nightlife/contract";
import { useIsFocused } from "@react-navigation/native";
import Link2Off from "lucide-react-native/icons/link-2-off";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { LoadFailure, Placard, SkeletonCards } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { useRead } from "../../../hooks";
import { go, type PageProps } from "../../../navigation";
import { isGone, setCached } from "../../../services";
import { outingInput } from "../services/outings.service";

/** Turns an invite code into its outing, and steps aside. */
export function InvitationPage({ code }: PageProps<"Invitation">) {
  const { t } = useTranslation("outings");
  const focused = useIsFocused();
  const { data, error, isFetching, refetch } = useRead(api.openInvite, { params: { code } }, { gcTime: 0 });
  const outing = focused && !isFetching && !error ? data : undefined;

  useEffect(() => {
    if (!outing) return;
    setCached(api.getOuting, outingInput(outing.id, code), outing);
    go.replace("Outing", { outingId: outing.id, invite: code });
  }, [outing, code]);

  return (
    <PageFrame>
      {isGone(error) ? (
        <Placard
          icon={Link2Off}
          title={t("invite.gone")}
          message={t("invite.goneHint")}
          action={{ label: t("action.browse"), onPress: () => go.replace("BrowseOutings") }}
        />
      ) : error ? (
        <LoadFailure error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards count={3} />
      )}
    </PageFrame>
  );
}
