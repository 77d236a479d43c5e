import { useEffect, useReducer, useState } from "react";
import { CallError } from "../services/api/CallError";

type Load<Code> = () => Promise<Code>;

const loaded = new Map<Load<unknown>, unknown>();

/** Fetches code ahead, so that `useLoaded` has it at once, and offline. */
export async function preload(load: Load<unknown>) {
  loaded.set(load, await load());
}

/** Code that the web app downloads when it is needed, in the shape of a query. Unlike `lazy`, it can try again. */
export function useLoaded<Code>(load: Load<Code>) {
  const [data, setData] = useState(() => loaded.get(load) as Code | undefined);
  const [error, setError] = useState<CallError>();
  const [attempt, tryAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (data) return;
    preload(load).then(
      () => setData(() => loaded.get(load) as Code),
      (cause: unknown) => {
        console.error(cause);
        setError(CallError.local("unreachable"));
      },
    );
  }, [data, load, attempt]);

  const refetch = () => {
    setError(undefined);
    tryAgain();
  };
  return { data, error, refetch };
}
