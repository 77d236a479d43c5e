import { formatYuan, type NextThing } from "@nightlife/contract";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import QrCode from "lucide-react-native/icons/qr-code";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import Timer from "lucide-react-native/icons/timer";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { Card, Column, Icon, Row, Text } from "../../../components/ui";
import { sizes, tones, type Tone } from "../../../constants/tokens";
import { useColors, useDates } from "../../../hooks";
import { go } from "../../../navigation";

type Look = { icon: LucideIcon; tone: Tone; title: string; when?: string; verb: string; open: () => unknown };

function useLook(thing: NextThing, now: number): Look {
  const { t } = useTranslation("feed", { keyPrefix: "next" });
  const dates = useDates();
  const leftUntil = (moment: string) => dates.countdown(Date.parse(moment) - now);
  const hold = { icon: Timer, tone: "warning", verb: t("pay") } as const;
  const atDoor = {
    tone: "accent",
    verb: t("show"),
    when: dates.start(thing.event.startsAt, thing.event.venue.timeZone),
  } as const;

  switch (thing.kind) {
    case "tableHold":
      return {
        ...hold,
        title: t("tableHold", { table: thing.tableLabel, left: leftUntil(thing.heldUntil) }),
        open: () => go.to("Checkout", { kind: "deposit", bookingId: thing.bookingId, outingId: thing.outingId }),
      };
    case "seatHold":
      return {
        ...hold,
        title: t("seatHold", { count: thing.seatIds.length, left: leftUntil(thing.heldUntil) }),
        open: () => go.to("Checkout", { kind: "ticket", seatIds: thing.seatIds.join(",") }),
      };
    case "request":
      return {
        ...hold,
        icon: Wallet,
        title: t("request", { amount: formatYuan(thing.amountFen) }),
        when: t("due", { when: dates.dayAndTime(thing.dueAt) }),
        open: () => go.to("PayRequest", { requestId: thing.requestId }),
      };
    case "bill":
      return {
        icon: ReceiptText,
        tone: "success",
        verb: t("open"),
        title: t(Date.parse(thing.event.endsAt) > now ? "bill" : "endedBill", { table: thing.tableLabel }),
        open: () => go.to("Bill", { outingId: thing.outingId }),
      };
    case "pass":
      return {
        ...atDoor,
        icon: QrCode,
        title: t("pass", { table: thing.tableLabel }),
        open: () => go.to("Pass", { outingId: thing.outingId }),
      };
    case "ticket":
      return { ...atDoor, icon: Ticket, title: t("ticket", { count: thing.count }), open: () => go.to("MyTickets") };
  }
}

type NextThingCardProps = { thing: NextThing; now: number };

export function NextThingCard({ thing, now }: NextThingCardProps) {
  const colors = useColors();
  const look = useLook(thing, now);
  const { ink, tint } = tones[look.tone];
  return (
    <Card onPress={look.open} style={{ backgroundColor: colors[tint], borderColor: colors[tint] }}>
      <Row gap="md">
        <Icon icon={look.icon} color={ink} size={sizes.iconLarge} />
        <Column gap="none" grow>
          <Text bold tabular>
            {look.title}
          </Text>
          <Text variant="caption" color={ink} numberOfLines={1}>
            {[look.when, thing.event.title].filter(Boolean).join(" · ")}
          </Text>
        </Column>
        <Row gap="none">
          <Text bold color={ink}>
            {look.verb}
          </Text>
          <Icon icon={ChevronRight} color={ink} />
        </Row>
      </Row>
    </Card>
  );
}
