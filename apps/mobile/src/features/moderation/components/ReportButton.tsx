import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { ReportSheet, type Reported } from "./ReportSheet";

/** Opens report and block. Nothing is drawn for the user's own things. */
export function ReportButton(reported: Reported) {
  const { t } = useTranslation("moderation");
  const me = useMe();
  // A list reuses this component for other rows, so the sheet keeps what it was opened for.
  const [open, setOpen] = useState<Reported>();
  if (reported.userId === me.id) return null;
  return (
    <>
      <IconButton icon={Ellipsis} color="inkSoft" label={t("more")} onPress={() => setOpen(reported)} />
      {open && <ReportSheet {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
