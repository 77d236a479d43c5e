import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { Placard } from "../../../components/feedback";
import { PageFrame } from "../../../components/ui";
import { go, type PageProps } from "../../../navigation";
import { CheckoutFlow } from "../components/CheckoutFlow";
import { purchaseOf } from "../services/purchases";

export function CheckoutPage({ couponId, ...params }: PageProps<"Checkout">) {
  const { t } = useTranslation("checkout");
  const purchase = purchaseOf(params);
  if (purchase) return <CheckoutFlow purchase={purchase} couponId={couponId} />;
  return (
    <PageFrame>
      <Placard icon={SearchX} title={t("badLink")} action={{ label: t("browse"), onPress: () => go.to("Events") }} />
    </PageFrame>
  );
}
