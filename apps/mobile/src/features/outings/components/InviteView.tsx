import { api, type Outing } from "@nightlife/contract";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { confirm, toast } from "../../../components/feedback";
import { Button, Card, Column, PageFrame, QrCode, Row, Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { shareLink } from "../../../services";
import { useOutingWrite } from "../hooks/useOutingWrite";
import { inviteLink } from "../services/outings.service";
import { OutingBadges } from "./OutingBadges";

type InviteViewProps = { outing: Outing; code: string };

export function InviteView({ outing, code }: InviteViewProps) {
  const { t } = useTranslation("outings");
  const dates = useDates();
  const resetting = useOutingWrite(api.resetInvite);
  const { title, event } = outing;
  const url = inviteLink(code);
  const start = dates.start(event.startsAt, event.venue.timeZone);
  const sayCopied = () => toast.show(t("invite.copied"));

  const copy = () => setStringAsync(url).then(sayCopied, toast.failure);
  const share = () =>
    shareLink({ message: t("invite.message", { title, event: event.title, start }), url }).then(
      (outcome) => outcome === "copied" && sayCopied(),
      toast.failure,
    );

  async function reset() {
    const question = { title: t("invite.resetAsk"), message: t("invite.resetDetail"), confirmLabel: t("invite.reset") };
    if (!(await confirm({ ...question, danger: true }))) return;
    if (await resetting.send({ params: { id: outing.id } })) toast.show(t("invite.resetDone"));
  }

  return (
    <PageFrame gap="md" actions={<Button icon={Share2} label={t("invite.share")} onPress={share} />}>
      <Card gap="md" style={{ padding: space.lg }}>
        <Column gap="xs">
          <Text variant="heading" center>
            {title}
          </Text>
          <Text variant="caption" color="inkSoft" center>
            {event.title} · {start}
          </Text>
          <Row wrap gap="xs" justify="center">
            <OutingBadges outing={outing} />
          </Row>
        </Column>
        <QrCode value={url} label={t("invite.qr")} />
        <Column gap="xs">
          <Text variant="caption" color="inkSoft" center>
            {t("invite.scan")}
          </Text>
          <Text variant="caption" color="accentInk" center selectable testID="invite-link">
            {url}
          </Text>
        </Column>
      </Card>
      <Row align="stretch">
        <Button grow variant="outlined" icon={Copy} label={t("invite.copy")} onPress={copy} />
        {outing.viewer.role === "initiator" && (
          <Button
            grow
            variant="outlined"
            icon={RotateCcw}
            label={t("invite.reset")}
            needsNetwork
            busy={resetting.isPending}
            onPress={reset}
          />
        )}
      </Row>
    </PageFrame>
  );
}
