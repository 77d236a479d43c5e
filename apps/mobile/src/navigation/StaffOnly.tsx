import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Placard } from "../components/feedback/Placard";
import { PageFrame } from "../components/ui/PageFrame";
import { useMe } from "../hooks";
import { go } from "./go";

/** A guest can be sent a link to any page. */
export function StaffOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation("common");
  if (useMe().role !== "user") return children;
  return (
    <PageFrame>
      <Placard icon={Lock} title={t("staffOnly")} action={{ label: t("back"), onPress: go.back }} />
    </PageFrame>
  );
}
