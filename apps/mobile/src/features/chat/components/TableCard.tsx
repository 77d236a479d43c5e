import { formatYuan, type HostedTable, type Thread } from "@nightlife/contract";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { Badge, Column, IconButton, Row, Text } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import { themedStyles, useDates, useMe } from "../../../hooks";
import { go } from "../../../navigation";
import { useChatWords } from "../hooks/useChatWords";
import { useKeyboardShown } from "../hooks/useKeyboardShown";
import { ThreadEmblem } from "./ThreadEmblem";

type TableCardProps = { thread: Thread; table: HostedTable };

/** Pinned above a manager thread, until the keyboard needs its room. */
export function TableCard({ thread, table }: TableCardProps) {
  const { t } = useTranslation("chat");
  const { nameOf } = useChatWords();
  const dates = useDates();
  const isGuest = table.initiator.id === useMe().id;
  const styles = useStyles();
  const typing = useKeyboardShown();
  const { outing, outingId } = thread;
  if (!outing || !outingId || typing) return null;

  const { label, state, manager, managerExpectedAt } = table;
  const ended = state === "closed" || state === "cancelled" ? state : undefined;
  const guestDetail =
    managerExpectedAt && !ended
      ? t("managerExpected", { label, time: dates.dayAndTime(managerExpectedAt, outing.timeZone) })
      : t("hostedBy", { label });

  return (
    <Column gap="xs" style={styles.bar}>
      <Row>
        <ThreadEmblem thread={thread} />
        <Column gap="none" grow>
          <Text bold numberOfLines={1}>
            {isGuest ? (manager ? nameOf(manager) : t("yourManager")) : nameOf(table.initiator)}
          </Text>
          <Text variant="caption" color="inkSoft" numberOfLines={2}>
            {isGuest ? guestDetail : t("bookedBy", { label })}
          </Text>
        </Column>
        {ended && <Badge label={t(`ended.${ended}`)} />}
        {isGuest && !ended && (
          <IconButton
            icon={QrCodeIcon}
            variant="tinted"
            label={t("pass")}
            onPress={() => go.to("Pass", { outingId })}
          />
        )}
        {state !== "cancelled" && (
          <IconButton
            icon={ReceiptText}
            variant="tinted"
            label={t("bill")}
            onPress={() => go.to(isGuest ? "Bill" : "FloorTable", { outingId })}
          />
        )}
      </Row>
      <Text variant="caption" color="inkSoft">
        {t("tableFacts", {
          night: dates.night(outing.night),
          party: t("party", { count: outing.partySize }),
          amount: formatYuan(table.minSpendFen),
        })}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    borderBottomColor: colors.line,
    borderBottomWidth: sizes.line,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
