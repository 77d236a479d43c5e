import { tableRequestKind, tableRequestWording, type HostedTable, type TableRequestKind } from "@nightlife/contract";
import { useThrottledCallback } from "use-debounce";
import { Chip, ChipRow } from "../../../components/ui";
import { useLanguage } from "../../../hooks";
import { haptics } from "../../../services";
import { queueMessage, useOutbox } from "../services/outbox.service";
import { REQUEST_ICONS } from "./requestIcons";

type RequestChipsProps = { threadId: string; open: HostedTable["openRequests"] };

const DOUBLE_TAP_MS = 1_000;

function RequestChip({ threadId, kind, open }: { threadId: string; kind: TableRequestKind; open: boolean }) {
  const label = tableRequestWording[kind][useLanguage()];
  const unsent = useOutbox(({ queue }) => queue.some((one) => one.threadId === threadId && one.request === kind));
  // A double tap must not order two rounds.
  const ask = useThrottledCallback(
    () => {
      haptics.tick();
      queueMessage(threadId, { request: kind });
    },
    DOUBLE_TAP_MS,
    { trailing: false },
  );
  return <Chip icon={REQUEST_ICONS[kind]} label={label} disabled={open || unsent} onPress={ask} />;
}

export function RequestChips({ threadId, open }: RequestChipsProps) {
  return (
    <ChipRow>
      {tableRequestKind.options.map((kind) => (
        <RequestChip key={kind} threadId={threadId} kind={kind} open={open.some((request) => request.kind === kind)} />
      ))}
    </ChipRow>
  );
}
