import { QueryFrame } from "../../../components/feedback";
import type { PageProps } from "../../../navigation";
import { OrderResult } from "../components/OrderResult";
import { useOrderResult } from "../hooks/useOrderResult";

export function ResultPage({ orderId }: PageProps<"Result">) {
  const query = useOrderResult(orderId);
  return <QueryFrame query={query}>{(order) => <OrderResult order={order} onRefresh={query.refetch} />}</QueryFrame>;
}
