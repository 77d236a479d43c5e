import type { Route, RouteAnswer } from "@nightlife/contract";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { keyOf } from "../services/api/cache";
import { call, type RouteArguments } from "../services/api/call";
import { useRefetchOnReturn } from "./useRefetchOnReturn";

type ReadOptions<Answer> = Omit<UseQueryOptions<Answer>, "queryKey" | "queryFn">;

/** A GET route's answer: the cached one at once, then the server's. */
export function useRead<R extends Route>(
  route: R,
  ...rest: RouteArguments<R, ReadOptions<RouteAnswer<R>>>
): UseQueryResult<RouteAnswer<R>>;
export function useRead(route: Route, input?: unknown, options?: object): UseQueryResult {
  const query = useQuery({
    queryKey: keyOf(route, input, "one"),
    queryFn: ({ signal }) => call(route, input, { signal }),
    ...options,
  });
  useRefetchOnReturn(query);
  return query;
}
