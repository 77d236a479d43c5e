import { api } from "@nightlife/contract";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { Placard, QueryFrame, Skeleton } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useRead } from "../../../hooks";
import { go, PageHeader, type PageProps } from "../../../navigation";
import { PlacePicker } from "../components/PlacePicker";
import { useLiveMap } from "../hooks/useLiveMap";

const SKELETON = (
  <>
    <Skeleton height={sizes.touch} />
    <Skeleton height={sizes.dialogWidth} />
  </>
);

export function VenueMapPage({ eventId, outingId, pick }: PageProps<"VenueMap">) {
  const { t } = useTranslation("booking");
  const eventQuery = useRead(api.getEvent, { params: { id: eventId } });
  const mapQuery = useLiveMap(eventId);
  const toEvent = { label: t("map.toEvent"), onPress: () => go.backTo("Event", { eventId }) };
  return (
    <>
      <PageHeader title={eventQuery.data?.title} />
      <QueryFrame query={eventQuery} skeleton={SKELETON}>
        {(event) => (
          <QueryFrame query={mapQuery} skeleton={SKELETON}>
            {(map) =>
              map.tables.length + map.seats.length > 0 ? (
                <PlacePicker event={event} map={map} outingId={outingId} pick={pick} onRefresh={mapQuery.refetch} />
              ) : (
                <PageFrame>
                  <Placard icon={MapIcon} title={t("map.empty")} action={toEvent} />
                </PageFrame>
              )
            }
          </QueryFrame>
        )}
      </QueryFrame>
    </>
  );
}
