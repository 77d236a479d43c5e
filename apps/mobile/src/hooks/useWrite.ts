import type { Route, RouteAnswer, RouteInput } from "@nightlife/contract";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { toast } from "../components/feedback/toast";
import { refresh } from "../services/api/cache";
import { call } from "../services/api/call";
import { CallError } from "../services/api/CallError";
import { probeServer, useConnectivity } from "../services/api/connectivity";

type WriteOptions<R extends Route> = {
  /** The GET routes whose answers this write changes. They are read again whether it succeeds or is refused. */
  refreshes?: Route[];
  onSuccess?: (answer: RouteAnswer<R>, input: RouteInput<R>) => unknown;
  onError?: (error: CallError, input: RouteInput<R>) => unknown;
};

export function useWrite<R extends Route>(route: R, { refreshes = [], onSuccess, onError }: WriteOptions<R> = {}) {
  // An input keeps its key until the server has given a definite answer, so that a retry can't happen twice.
  const [openKeys] = useState(() => new Map<string, string>());

  const mutation = useMutation({
    mutationFn: async (input: RouteInput<R>) => {
      if (!useConnectivity.getState().online) {
        void probeServer();
        throw CallError.local("unreachable");
      }
      const fingerprint = JSON.stringify(input);
      const idempotencyKey = openKeys.get(fingerprint) ?? uuid();
      openKeys.set(fingerprint, idempotencyKey);
      try {
        const answer = await call<Route>(route, input, { idempotencyKey });
        openKeys.delete(fingerprint);
        return answer as RouteAnswer<R>;
      } catch (error) {
        if (CallError.from(error).isRefusal) openKeys.delete(fingerprint);
        throw error;
      }
    },
    onSuccess,
    onError,
    onSettled: (_answer, error) => {
      if (!error || error.isRefusal) refreshes.forEach((changed) => void refresh(changed));
    },
  });

  /** For a button: shows a failure as a toast and resolves to undefined. `mutateAsync` throws it instead. */
  const send = (input: RouteInput<R>) =>
    mutation.mutateAsync(input).catch((error: unknown) => void toast.failure(error));

  return { ...mutation, send };
}
