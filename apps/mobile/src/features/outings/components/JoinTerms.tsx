import { formatYuan, type Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Card, Divider, FactRow, Text } from "../../../components/ui";
import { useDates } from "../../../hooks";
import { useNickname } from "../hooks/useNickname";
import { useSplitSummary } from "../hooks/useSplitSummary";
import { likelyRange } from "../services/outings.service";

type JoinTermsProps = { outing: Outing; now: number };

/** What a joiner agrees to, before any money moves. */
export function JoinTerms({ outing, now }: JoinTermsProps) {
  const { t } = useTranslation("outings");
  const dates = useDates();
  const nameOf = useNickname();
  const splitSummary = useSplitSummary(outing);
  const { booking, shareFen, capFen, viewer, event } = outing;
  const leftOut = outing.members.filter(({ userId }) => outing.leftOut.includes(userId));

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t("terms.heading")}
      </Text>
      {shareFen > 0 ? (
        <FactRow strong label={t("terms.payNow")} detail={t("terms.payNowHint")} fen={shareFen} />
      ) : (
        <FactRow strong label={t("terms.payNow")} value={t("terms.nothing")} />
      )}
      {viewer.likelyTotal && (
        <FactRow
          strong
          label={t("terms.likely")}
          detail={t("terms.likelyHint")}
          value={likelyRange(viewer.likelyTotal)}
        />
      )}
      <Divider />
      <FactRow label={t("terms.split")} value={splitSummary} />
      <FactRow label={t("terms.cap")} value={capFen === null ? t("terms.noCap") : formatYuan(capFen)} />
      {leftOut.length > 0 && (
        <FactRow label={t("terms.leftOut")} value={leftOut.map(({ person }) => nameOf(person)).join(", ")} />
      )}
      {!booking && (
        <Text variant="caption" color="inkSoft">
          {t("terms.noTableYet")}
        </Text>
      )}
      {booking &&
        shareFen > 0 &&
        (Date.parse(booking.cutOffAt) > now ? (
          <Text variant="caption" color="inkSoft">
            {t("terms.refundable", { time: dates.dayAndTime(booking.cutOffAt, event.venue.timeZone) })}
          </Text>
        ) : (
          <Text variant="caption" color="warning">
            {t("terms.notRefundable")}
          </Text>
        ))}
    </Card>
  );
}
