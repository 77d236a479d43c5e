import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { isGone } from "../../services/api/cache";
import { CallError } from "../../services/api/CallError";
import { Placard } from "./Placard";

type LoadFailureProps = { error: unknown; onRetry: () => unknown };

export function LoadFailure({ error, onRetry }: LoadFailureProps) {
  const { t } = useTranslation("common");
  const gone = isGone(error);
  return (
    <Placard
      icon={gone ? SearchX : CloudOff}
      title={t(gone ? "unavailable" : "loadFailed")}
      message={CallError.from(error).message}
      action={{ label: t("retry"), onPress: onRetry }}
    />
  );
}
