import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { useDates } from "../../../hooks";
import { useHasPassed } from "../hooks/useHasPassed";

type CutOffNoteProps = { kind: "deposit" | "share"; cutOffAt: string; timeZone: string };

export function CutOffNote({ kind, cutOffAt, timeZone }: CutOffNoteProps) {
  const { t } = useTranslation("checkout");
  const time = useDates().dayAndTime(cutOffAt, timeZone);
  return useHasPassed(cutOffAt) ? (
    <Banner tone="warning" message={t(`cutOff.${kind}Passed`, { time })} />
  ) : (
    <Banner icon={ShieldCheck} message={t(`cutOff.${kind}`, { time })} />
  );
}
