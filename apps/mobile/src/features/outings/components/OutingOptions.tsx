import { formatYuan, type Outing } from "@nightlife/contract";
import CircleX from "lucide-react-native/icons/circle-x";
import Pencil from "lucide-react-native/icons/pencil";
import Scale from "lucide-react-native/icons/scale";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, Divider, LinkRow } from "../../../components/ui";
import { go } from "../../../navigation";
import { isBeforeEvent } from "../services/standing";
import { CancelSheet } from "./CancelSheet";
import { JoiningSwitches } from "./JoiningSwitches";
import { LeaveRow } from "./LeaveRow";

type OutingOptionsProps = { outing: Outing; nightIsOver: boolean };

/** What a member or the initiator can change while the outing is unfinished. */
export function OutingOptions({ outing, nightIsOver }: OutingOptionsProps) {
  const { t } = useTranslation("outings");
  const [cancelling, setCancelling] = useState(false);
  const { id: outingId, shareDeposit, capFen } = outing;
  const terms = [
    t(shareDeposit ? "terms.depositShared" : "terms.depositOnInitiator"),
    capFen !== null && t("terms.cap", { amount: formatYuan(capFen) }),
  ];
  const leads = outing.viewer.role === "initiator";

  return (
    <>
      {leads && !nightIsOver && <JoiningSwitches outing={outing} />}
      <Column gap="none">
        <Divider />
        <LinkRow
          icon={Scale}
          label={t("links.split")}
          detail={terms.filter(Boolean).join(" · ")}
          onPress={() => go.to("Split", { outingId })}
        />
        {leads && (
          <LinkRow icon={Pencil} label={t("form.editTitle")} onPress={() => go.to("EditOuting", { outingId })} />
        )}
        {isBeforeEvent(outing) &&
          (leads ? (
            <LinkRow danger icon={CircleX} label={t("cancel.label")} onPress={() => setCancelling(true)} />
          ) : (
            <LeaveRow outing={outing} />
          ))}
      </Column>
      {cancelling && <CancelSheet outing={outing} onClose={() => setCancelling(false)} />}
    </>
  );
}
