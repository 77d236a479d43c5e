import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Placard } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { useMe } from "../../../hooks";

/** A guest can be sent a link to any page. */
export function StaffOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation("floor");
  if (useMe().role !== "user") return children;
  return (
    <PageFrame>
      <Placard icon={Lock} title={t("staffOnly")} />
    </PageFrame>
  );
}
