import type { OutingSummary } from "@nightlife/contract";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Placard } from "../../../components/feedback";
import { Button, Card, Column, SectionHeading } from "../../../components/ui";
import { go } from "../../../navigation";
import { useLiveSeats } from "../../discovery/hooks/useLiveSeats";
import { OutingCard } from "../../outings/components/OutingCard";

/** Few enough that the posts stay within a flick of the thumb. */
const SHOWN = 4;

type HomeOutingsProps = { outings: OutingSummary[] };

export function HomeOutings({ outings }: HomeOutingsProps) {
  const { t } = useTranslation("feed");
  const shown = useLiveSeats(outings).slice(0, SHOWN);
  const start = { label: t("startOuting"), onPress: () => go.to("StartOuting") };

  if (shown.length === 0) {
    return (
      <Card>
        <Placard
          icon={PartyPopper}
          tone="accent"
          title={t("noOutings")}
          message={t("noOutingsDetail")}
          action={start}
        />
      </Card>
    );
  }
  return (
    <Column gap="xs">
      <SectionHeading title={t("outings")} action={{ label: t("seeAll"), onPress: () => go.to("BrowseOutings") }} />
      <Column gap="md">
        {shown.map((outing) => (
          <OutingCard key={outing.id} outing={outing} />
        ))}
        <Button variant="outlined" icon={Plus} {...start} />
      </Column>
    </Column>
  );
}
