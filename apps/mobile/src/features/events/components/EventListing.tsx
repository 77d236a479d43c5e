import type { ListedEvent } from "@nightlife/contract";
import type { ComponentProps } from "react";
import { ListFrame } from "../../../components/feedback";
import { go } from "../../../navigation";
import { EventRow } from "./EventRow";
import { WantToGoHeart } from "./WantToGoHeart";

type EventListingProps = Pick<ComponentProps<typeof ListFrame<ListedEvent>>, "list" | "empty" | "header" | "onRefresh">;

export function EventListing(props: EventListingProps) {
  return (
    <ListFrame
      {...props}
      renderItem={(event) => (
        <EventRow
          event={event}
          onPress={() => go.to("Event", { eventId: event.id })}
          corner={<WantToGoHeart event={event} />}
        />
      )}
    />
  );
}
