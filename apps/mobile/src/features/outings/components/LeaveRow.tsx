import { api, formatYuan, type Outing } from "@nightlife/contract";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { confirm, toast } from "../../../components/feedback";
import { LinkRow } from "../../../components/ui";
import { useIfOnTop, useMe, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { useNickname } from "../hooks/useNickname";
import { OUTING_LISTS } from "../services/outings.service";

type LeaveRowProps = { outing: Outing };

export function LeaveRow({ outing }: LeaveRowProps) {
  const { t } = useTranslation("outings");
  const me = useMe();
  const ifOnTop = useIfOnTop();
  const nameOf = useNickname();
  const leaving = useWrite(api.leaveOuting, { refreshes: [api.getOuting, ...OUTING_LISTS] });
  const refundFen = outing.viewer.leaveRefundFen;
  const paidFen = outing.members.find(({ userId }) => userId === me.id)?.sharePaidFen ?? 0;

  function consequence() {
    if (refundFen > 0) return t("leave.refund", { amount: formatYuan(refundFen) });
    if (paidFen === 0) return t("leave.free");
    return t("leave.forfeit", { amount: formatYuan(paidFen), name: nameOf(outing.initiator) });
  }

  async function leave() {
    const agreed = await confirm({
      title: t("leave.ask"),
      message: consequence(),
      confirmLabel: t("leave.confirm"),
      cancelLabel: t("leave.stay"),
      danger: true,
    });
    if (!agreed || !(await leaving.send({ params: { id: outing.id }, body: { expectedRefundFen: refundFen } }))) return;
    toast.show(t("leave.done"));
    ifOnTop(go.back);
  }

  return <LinkRow danger icon={LogOut} label={t("leave.label")} disabled={leaving.isPending} onPress={leave} />;
}
