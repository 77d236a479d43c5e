import type { Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Card, Divider, FactRow, SectionHeading, Text } from "../../../components/ui";
import { CutOffNote } from "../../checkout/components/CutOffNote";
import { SplitTerms } from "../../checkout/components/SplitTerms";

type JoinTermsProps = { outing: Outing };

/** What a joiner agrees to, before any money moves. */
export function JoinTerms({ outing }: JoinTermsProps) {
  const { t } = useTranslation("outings");
  const { booking, shareFen, event } = outing;
  return (
    <Card>
      <SectionHeading title={t("terms.heading")} />
      {shareFen > 0 ? (
        <FactRow strong label={t("terms.payNow")} detail={t("terms.payNowHint")} fen={shareFen} />
      ) : (
        <FactRow strong label={t("terms.payNow")} value={t("terms.nothing")} />
      )}
      {!booking && (
        <Text variant="caption" color="inkSoft">
          {t("terms.noTableYet")}
        </Text>
      )}
      {booking && shareFen > 0 && (
        <CutOffNote kind="share" cutOffAt={booking.cutOffAt} timeZone={event.venue.timeZone} />
      )}
      <Divider />
      <SplitTerms outing={outing} />
    </Card>
  );
}
