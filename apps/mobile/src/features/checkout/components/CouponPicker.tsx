import { api, formatYuan, type Purchase } from "@nightlife/contract";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame } from "../../../components/feedback";
import { CheckRow, Column, LinkRow, Sheet, Text } from "../../../components/ui";
import { usePagedRead, useWrite } from "../../../hooks";
import { haptics } from "../../../services";
import { useCouponTerms } from "../hooks/useCouponTerms";
import type { Pricing } from "../hooks/usePricing";

type CouponPickerProps = { purchase: Purchase; pricing: Pricing; faceFen: number };

export function CouponPicker({ purchase, pricing, faceFen }: CouponPickerProps) {
  const { t } = useTranslation("checkout");
  const termsOf = useCouponTerms();
  const { couponId, reservedCouponId, couponError, chooseCoupon } = pricing;
  const [open, setOpen] = useState(false);

  // One that can be used may be older than a page of spent ones.
  const list = usePagedRead(api.listMyCoupons);
  const { hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  const offered = list.data?.filter(({ id, state }) => state === "unused" || id === reservedCouponId);

  const choose = (id: string | null) => {
    chooseCoupon(id);
    setOpen(false);
  };
  // The server says whether a coupon applies, and why not.
  const trial = useWrite(api.quoteOrder, {
    onSuccess: (_quote, { body }) => choose(body.couponId ?? null),
    onError: () => haptics.refusal(),
  });
  const summary = couponId
    ? offered?.find(({ id }) => id === couponId)?.title
    : offered && t("coupon.toChoose", { count: offered.length });

  if (offered?.length === 0 && !couponId) return null;
  return (
    <Column gap="xs">
      <LinkRow icon={TicketPercent} label={t("coupon.title")} detail={summary} onPress={() => setOpen(true)} />
      <Banner
        tone="danger"
        message={couponError?.message}
        action={{ label: t("coupon.remove"), onPress: () => chooseCoupon(null) }}
      />
      <Sheet visible={open} title={t("coupon.choose")} onClose={() => setOpen(false)}>
        <QueryFrame inline query={{ data: offered, error: list.error, refetch: list.refetch }}>
          {(coupons) => (
            <Column gap="xs" role="radiogroup">
              {coupons.map((coupon) => (
                <Column key={coupon.id} gap="xs">
                  <CheckRow
                    radio
                    label={coupon.title}
                    detail={termsOf(coupon)}
                    checked={coupon.id === couponId}
                    disabled={trial.isPending}
                    onChange={() => trial.mutate({ body: { ...purchase, couponId: coupon.id } })}
                    trailing={
                      <Text bold tabular color="success">
                        {formatYuan(-Math.min(coupon.discountFen, faceFen))}
                      </Text>
                    }
                  />
                  {trial.variables?.body.couponId === coupon.id && (
                    <Banner tone="danger" message={trial.error?.message} />
                  )}
                </Column>
              ))}
              <CheckRow radio label={t("coupon.none")} checked={!couponId} onChange={() => choose(null)} />
            </Column>
          )}
        </QueryFrame>
      </Sheet>
    </Column>
  );
}
