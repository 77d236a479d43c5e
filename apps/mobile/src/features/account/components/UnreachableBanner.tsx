import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { useOnline } from "../../../hooks";
import { probeServer } from "../../../services/api/connectivity";

export function UnreachableBanner() {
  const { t } = useTranslation("common");
  const probe = useMutation({ mutationFn: probeServer });
  if (useOnline()) return null;
  return (
    <Banner
      tone="warning"
      message={t("failure.unreachable")}
      action={{ label: t("retry"), onPress: () => probe.mutate(), busy: probe.isPending }}
    />
  );
}
