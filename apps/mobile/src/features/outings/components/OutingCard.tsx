import { formatYuan, type OutingSummary } from "@nightlife/contract";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Divider, Icon, Portrait, Row, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { go } from "../../../navigation/go";
import { EventPoster } from "../../events/components/EventPoster";
import { useNickname } from "../hooks/useNickname";
import { OutingBadges } from "./OutingBadges";

type OutingCardProps = { outing: OutingSummary };

export function OutingCard({ outing }: OutingCardProps) {
  const { t } = useTranslation("outings");
  const dates = useDates();
  const nameOf = useNickname();
  const { event, initiator, joined, shareFen, state } = outing;
  const price = shareFen > 0 ? t("shareOf", { amount: formatYuan(shareFen) }) : t("freeToJoin");
  const isAhead = state === "open" || state === "full";

  return (
    <Card gap="md" onPress={() => go.to("Outing", { outingId: outing.id })}>
      <Row gap="md" align="flex-start">
        <EventPoster event={event} />
        <Column gap="xs" grow>
          <Text variant="heading" numberOfLines={2}>
            {outing.title}
          </Text>
          <Column gap="none">
            <Text variant="caption">{dates.start(event.startsAt, event.venue.timeZone)}</Text>
            <Text variant="caption" color="inkSoft" numberOfLines={1}>
              {event.title} · {event.venue.name}
            </Text>
          </Column>
          <Row wrap>
            <Row style={styles.initiator}>
              <Portrait person={initiator} size="small" />
              <Text variant="caption" bold numberOfLines={1}>
                {nameOf(initiator)}
              </Text>
            </Row>
            {initiator.isFeaturedHost && (
              <Row gap="xs">
                <Icon icon={Star} color="accentInk" filled size={sizes.iconSmall} />
                <Text variant="caption" color="accentInk">
                  {t("host")}
                </Text>
              </Row>
            )}
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Row grow wrap gap="xs">
          <OutingBadges outing={outing} />
        </Row>
        <Text bold tabular color={joined ? "inkSoft" : "accentInk"} variant={joined ? "caption" : "body"}>
          {!joined ? price : isAhead ? t("joined") : t("people", { count: outing.memberCount })}
        </Text>
      </Row>
    </Card>
  );
}

// A row that wraps doesn't shrink its children, so a long name would run off the card.
const styles = StyleSheet.create({ initiator: { maxWidth: "100%" } });
