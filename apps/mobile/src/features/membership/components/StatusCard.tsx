import type { Subscription } from "@nightlife/contract";
import Crown from "lucide-react-native/icons/crown";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useTranslation } from "react-i18next";
import { Badge, Card, Divider, Icon, Row, Text } from "../../../components/ui";
import { useDates } from "../../../hooks";

const BENEFITS = [
  ["badge", Crown],
  ["coupons", TicketPercent],
] as const;

type StatusCardProps = { subscription: Subscription | null };

export function StatusCard({ subscription }: StatusCardProps) {
  const { t } = useTranslation(["membership", "common"]);
  const dates = useDates();
  const ending = subscription?.willRenew ? "renews" : "ends";
  return (
    <Card gap="sm">
      <Row>
        <Text variant="heading" grow>
          {subscription?.active ? t(`plans.${subscription.plan}`) : t("notMember")}
        </Text>
        {subscription?.active && <Badge tone="warning" icon={Crown} label={t("common:member")} />}
      </Row>
      {subscription && (
        <Text color="inkSoft">
          {t(subscription.active ? ending : "ended", { date: dates.date(subscription.expiresAt) })}
        </Text>
      )}
      <Divider />
      {BENEFITS.map(([benefit, icon]) => (
        <Row key={benefit} gap="md">
          <Icon icon={icon} color="accentInk" />
          <Text grow>{t(`benefits.${benefit}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}
