import { api, formatYuan } from "@nightlife/contract";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { Badge, Card, Column, PageFrame, Row, Text } from "../../../components/ui";
import { usePagedRead } from "../../../hooks";
import { useCouponTerms } from "../hooks/useCouponTerms";

export function CouponsPage() {
  const { t } = useTranslation("checkout");
  const termsOf = useCouponTerms();
  const list = usePagedRead(api.listMyCoupons);
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={list}
        empty={{ icon: TicketPercent, title: t("coupons.empty"), message: t("coupons.emptyDetail") }}
        renderItem={(coupon) => {
          const unused = coupon.state === "unused";
          return (
            <Card gap="xs">
              <Row wrap justify="space-between">
                <Text variant="title" tabular color={unused ? "accentInk" : "inkSoft"}>
                  {t("coupons.off", { amount: formatYuan(coupon.discountFen) })}
                </Text>
                <Badge label={t(`coupons.states.${coupon.state}`)} tone={unused ? "success" : "neutral"} />
              </Row>
              <Column gap="none">
                <Text bold>{coupon.title}</Text>
                <Text variant="caption" color="inkSoft">
                  {termsOf(coupon)}
                </Text>
              </Column>
            </Card>
          );
        }}
      />
    </PageFrame>
  );
}
