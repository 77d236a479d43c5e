import { api } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { QueryFrame } from "../../../components/feedback";
import { Button, Column, SectionHeading, Text } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { OutingCard } from "../../outings/components/OutingCard";
import { useLiveSeats } from "../hooks/useLiveSeats";

const AT_A_TIME = 5;

type PublicOutingsProps = { eventId?: string; initiatorId?: string };

/** A section with its own heading that loads an event's or a person's public outings. */
export function PublicOutings({ eventId, initiatorId }: PublicOutingsProps) {
  const { t } = useTranslation("discovery");
  const list = usePagedRead(api.listOutings, { query: { eventId, initiatorId, limit: AT_A_TIME } });
  const data = useLiveSeats(list.data);
  return (
    <Column gap="md">
      <SectionHeading title={t("section")} />
      <QueryFrame inline query={{ ...list, data }}>
        {(outings) =>
          outings.length === 0 ? (
            <Text color="inkSoft">{t(eventId ? "noneForEvent" : "noneForPerson")}</Text>
          ) : (
            outings.map((outing) => <OutingCard key={outing.id} outing={outing} />)
          )
        }
      </QueryFrame>
      {list.hasNextPage && (
        <Button variant="outlined" label={t("more")} busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
    </Column>
  );
}
