import { api, tableRequestWording, type HostedTable } from "@nightlife/contract";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../../components/ui";
import { useLanguage, useWrite } from "../../../hooks";
import { haptics } from "../../../services";
import { replaceMessage } from "../services/transcript.service";

type OpenRequestsProps = { threadId: string; requests: HostedTable["openRequests"] };

/** What the guest is still waiting for stays by the manager's thumb, however far the chat has moved on. */
export function OpenRequests({ threadId, requests }: OpenRequestsProps) {
  const { t } = useTranslation("chat");
  const language = useLanguage();
  const finish = useWrite(api.finishTableRequest, {
    refreshes: [api.getThread, api.listHostedThreads],
    onSuccess: (message) => {
      haptics.success();
      replaceMessage(message);
    },
  });
  if (requests.length === 0) return null;
  return (
    <ChipRow>
      {requests.map(({ seq, kind }) => (
        <Chip
          key={seq}
          selected
          icon={Check}
          label={t("request.markNamed", { request: tableRequestWording[kind][language] })}
          disabled={finish.isPending}
          onPress={() => finish.send({ params: { id: threadId, seq } })}
        />
      ))}
    </ChipRow>
  );
}
