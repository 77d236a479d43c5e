import type { Outing } from "@nightlife/contract";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import MessageCircle from "lucide-react-native/icons/message-circle";
import QrCode from "lucide-react-native/icons/qr-code";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { Icon, Row, Tappable, Text } from "../../../components/ui";
import { radius, space } from "../../../constants/tokens";
import { themedStyles } from "../../../hooks";
import { go } from "../../../navigation";
import { hasLockedTable } from "../services/standing";

// Beyond this, a word is wider than a quarter of a small phone.
const TILE_TEXT_SCALE = 1.25;

type OutingShortcutsProps = { outing: Outing; nightIsOver: boolean };

export function OutingShortcuts({ outing, nightIsOver }: OutingShortcutsProps) {
  const { t } = useTranslation("outings");
  const styles = useStyles();
  const { id: outingId, threadId, managerThreadId, booking, joined, viewer } = outing;
  const passIsUseful = joined && !nightIsOver && hasLockedTable(outing);
  const wasPaidFor = !!booking && booking.state !== "held";

  const shortcuts = [
    !!threadId && { label: t("links.chat"), icon: MessageCircle, open: () => go.to("Thread", { threadId }) },
    !!managerThreadId && {
      label: t(viewer.role === "manager" ? "links.guestChat" : "links.managerChat"),
      icon: ConciergeBell,
      open: () => go.to("Thread", { threadId: managerThreadId }),
    },
    passIsUseful && { label: t("links.pass"), icon: QrCode, open: () => go.to("Pass", { outingId }) },
    viewer.role !== "visitor" &&
      wasPaidFor && {
        label: t(outing.state === "cancelled" ? "links.refunds" : "links.bill"),
        icon: ReceiptText,
        open: () => go.to("Bill", { outingId }),
      },
  ].filter((shortcut) => shortcut !== false);

  if (shortcuts.length === 0) return null;
  return (
    <Row align="stretch">
      {shortcuts.map(({ label, icon, open }) => (
        <Tappable key={label} onPress={open} style={[styles.tile, shortcuts.length === 1 && styles.wide]}>
          <Icon icon={icon} color="accentInk" />
          <Text variant="caption" bold center maxFontSizeMultiplier={TILE_TEXT_SCALE}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: "center",
    backgroundColor: colors.fill,
    borderRadius: radius.card,
    flex: 1,
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  wide: { flexDirection: "row", gap: space.sm, justifyContent: "center" },
}));
