import { confirm } from "../../../components/feedback";
import { i18n } from "../../../services";

/** For a sheet's `onClose`, which a stray tap outside it or Android's back button also calls. */
export async function closeUnlessEdited(edited: boolean, close: () => void) {
  const question = {
    title: i18n.t("bills:unsaved.title"),
    confirmLabel: i18n.t("bills:unsaved.discard"),
    cancelLabel: i18n.t("bills:unsaved.keep"),
    danger: true,
  };
  if (!edited || (await confirm(question))) close();
}
