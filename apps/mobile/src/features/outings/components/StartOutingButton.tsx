import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { go } from "../../../navigation";

export function StartOutingButton() {
  const { t } = useTranslation("outings");
  return <Button icon={Plus} label={t("start")} onPress={() => go.to("StartOuting")} />;
}
