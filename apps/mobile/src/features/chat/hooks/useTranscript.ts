import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useOnConnected } from "../../../hooks";
import { useRefetchOnReturn } from "../../../hooks/useRefetchOnReturn";
import { emit } from "../../../services";
import { expectUpTo, loadOlderMessages, transcriptQuery, trimTranscript } from "../services/transcript.service";

export function useTranscript(threadId: string) {
  const query = useQuery(transcriptQuery(threadId));
  useRefetchOnReturn(query);
  const older = useMutation({ mutationFn: () => loadOlderMessages(threadId) });

  useOnConnected(() => {
    emit("thread:join", { threadId }).then(
      ({ lastSeq }) => expectUpTo(threadId, lastSeq),
      () => query.refetch(),
    );
  }, threadId);
  useEffect(() => () => trimTranscript(threadId), [threadId]);

  const loadOlder = () => {
    if (query.data?.hasOlder && !older.isPending) older.mutate();
  };
  return { query, loadOlder, olderFailed: older.isError };
}
