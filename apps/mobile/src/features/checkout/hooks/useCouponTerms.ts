import { formatYuan, type Coupon } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useDates } from "../../../hooks";

/** A coupon's conditions in one line. */
export function useCouponTerms() {
  const { t } = useTranslation("checkout");
  const dates = useDates();
  return ({ minSpendFen, memberOnly, expiresAt }: Coupon) =>
    [
      minSpendFen > 0 ? t("coupon.minimum", { amount: formatYuan(minSpendFen) }) : t("coupon.anyOrder"),
      t("coupon.until", { date: dates.date(expiresAt) }),
      ...(memberOnly ? [t("coupon.members")] : []),
    ].join(" · ");
}
