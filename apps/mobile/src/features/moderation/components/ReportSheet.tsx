import { api, limits, reportReason, type ReportKind, type ReportReason } from "@nightlife/contract";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, confirm, toast } from "../../../components/feedback";
import { Button, CheckRow, Column, Field, LinkRow, Sheet, Text } from "../../../components/ui";
import { useDraft, useWrite } from "../../../hooks";
import { refreshEverything } from "../../../services";

/** `userId` is whoever wrote or started it. */
export type Reported = { kind: ReportKind; id: string; userId: string };

type ReportSheetProps = Reported & {
  onClose: () => void;
  title?: string;
  /** Other things to do with it, above Report and Block. */
  children?: ReactNode;
};

export function ReportSheet({ kind, id, userId, onClose, title, children }: ReportSheetProps) {
  const { t } = useTranslation("moderation");
  const [reporting, setReporting] = useState(false);
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote, discardNote] = useDraft(`report:${id}`, "");

  const finish = (message: string) => {
    onClose();
    toast.show(message);
  };
  const report = useWrite(api.report, {
    onSuccess: () => {
      discardNote();
      finish(t("sent"));
    },
  });
  const block = useWrite(api.block, {
    onSuccess: () => {
      finish(t("blocked"));
      void refreshEverything();
    },
  });

  async function askToBlock() {
    const question = { title: t("blockTitle"), message: t("blockEffect"), confirmLabel: t("blockConfirm") };
    if (await confirm({ ...question, danger: true })) await block.send({ params: { id: userId } });
  }

  const send = (
    <>
      <Banner tone="danger" message={report.error?.message} />
      <Button
        label={t("send")}
        needsNetwork
        disabled={!reason}
        busy={report.isPending}
        onPress={() => reason && report.mutate({ body: { kind, targetId: id, reason, note } })}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={reporting ? t(`report.${kind}`) : (title ?? t("more"))}
      onClose={onClose}
      actions={reporting && send}
    >
      {reporting ? (
        <>
          <Text color="inkSoft">{t("why")}</Text>
          <Column gap="none" role="radiogroup">
            {reportReason.options.map((option) => (
              <CheckRow
                key={option}
                radio
                label={t(`reasons.${option}`)}
                checked={option === reason}
                onChange={() => setReason(option)}
              />
            ))}
          </Column>
          <Field label={t("note")} multiline limit={limits.reason} value={note} onChangeText={setNote} />
        </>
      ) : (
        <Column gap="none">
          {children}
          <LinkRow icon={Flag} label={t(`report.${kind}`)} onPress={() => setReporting(true)} />
          <LinkRow icon={Ban} danger label={t("block")} disabled={block.isPending} onPress={askToBlock} />
        </Column>
      )}
    </Sheet>
  );
}
