import { QueryFrame } from "../../../components/feedback";
import type { PageProps } from "../../../navigation";
import { SplitEditor } from "../components/SplitEditor";
import { useBill } from "../hooks/useBill";

export function SplitPage({ outingId }: PageProps<"Split">) {
  return <QueryFrame query={useBill(outingId)}>{(bill) => <SplitEditor bill={bill} />}</QueryFrame>;
}
