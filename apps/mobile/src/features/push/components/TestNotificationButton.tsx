import { api } from "@nightlife/contract";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui";
import { useRead } from "../../../hooks";
import { localPush } from "../services/localPush";

/** Only in the demo. */
export function TestNotificationButton() {
  const { t } = useTranslation(["push", "common"]);
  if (!useRead(api.getServerInfo).data?.demo) return null;
  const fire = () =>
    localPush.fire({ title: t("common:appName"), body: t("test"), opens: { screen: "orders" }, tapped: false });
  return <IconButton icon={BellRing} label={t("sendTest")} onPress={fire} />;
}
