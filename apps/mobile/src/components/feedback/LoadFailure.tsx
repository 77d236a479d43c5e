import { NavigationContext } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { isGone } from "../../services/api/cache";
import { CallError } from "../../services/api/CallError";
import { Placard } from "./Placard";

type LoadFailureProps = { error: unknown; onRetry: () => unknown };

export function LoadFailure({ error, onRetry }: LoadFailureProps) {
  const { t } = useTranslation("common");
  const navigation = use(NavigationContext);
  const gone = isGone(error);
  // Asking again won't bring back what is gone.
  const action =
    gone && navigation?.canGoBack()
      ? { label: t("back"), onPress: () => navigation.goBack() }
      : { label: t("retry"), onPress: onRetry };
  return (
    <Placard
      icon={gone ? SearchX : CloudOff}
      title={t(gone ? "unavailable" : "loadFailed")}
      message={CallError.from(error).message}
      action={action}
    />
  );
}
