import TicketIcon from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { useServerNow } from "../../../hooks";
import { go } from "../../../navigation";
import { TicketStub } from "../components/TicketStub";
import { useMyTickets } from "../hooks/useMyTickets";

export function MyTicketsPage() {
  const { t } = useTranslation(["tickets", "events"]);
  const list = useMyTickets();
  const now = useServerNow(60_000);
  const action = { label: t("events:list.browse"), onPress: () => go.to("Events") };
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={list}
        gap="lg"
        empty={{ icon: TicketIcon, title: t("mine.emptyTitle"), message: t("mine.emptyMessage"), action }}
        renderItem={(ticket) => (
          <TicketStub ticket={ticket} now={now} onOpenEvent={() => go.to("Event", { eventId: ticket.eventId })} />
        )}
      />
    </PageFrame>
  );
}
