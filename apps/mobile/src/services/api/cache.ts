import type { Route, RouteAnswer, RouteInput } from "@nightlife/contract";
import { QueryClient, type InfiniteData } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { CACHE_LIFE_MS } from "../../constants/timing";
import { onSignOut } from "../storage/userStorage";
import { cachePersister } from "./cachePersister";
import { CallError } from "./CallError";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: CallError;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Nothing pauses offline: it fails, says so, and is read again when the connection returns.
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: CACHE_LIFE_MS },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
onSignOut(() => queryClient.clear());

export const cachePersistence: Omit<PersistQueryClientOptions, "queryClient"> = {
  maxAge: CACHE_LIFE_MS,
  // Another version's answers may have another shape.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => !meta?.inMemoryOnly && state.data !== undefined && !isGone(state.error),
  },
  persister: cachePersister,
};

/** The server no longer lets this user see it, so a cached copy must not be shown either. */
export function isGone(error: unknown): boolean {
  return error instanceof CallError && (error.status === 403 || error.status === 404) && error.isRefusal;
}

export type PagedRoute = Route & { response: { _zod: { input: { items: unknown[]; nextCursor: string | null } } } };
export type ItemOf<R extends Route> = RouteAnswer<R> extends { items: (infer Item)[] } ? Item : never;

/** Matches by part: `{ params }` alone matches every query string. */
type InputFilter<R extends Route> = Partial<RouteInput<R>>;

export const keyOf = (route: Route, input: unknown = {}, shape?: "one" | "pages") =>
  shape ? [route.path, input, shape] : [route.path, input];

/** Reads a route again wherever it is shown, and marks its other cached answers stale. */
export function refresh<R extends Route>(route: R, input?: InputFilter<R>) {
  return queryClient.invalidateQueries({ queryKey: keyOf(route, input) });
}

export function refreshEverything() {
  return queryClient.invalidateQueries();
}

export function readCached<R extends Route>(route: R, input: RouteInput<R>) {
  return queryClient.getQueryData<RouteAnswer<R>>(keyOf(route, input, "one"));
}

export function setCached<R extends Route>(route: R, input: RouteInput<R>, answer: RouteAnswer<R>) {
  queryClient.setQueryData<unknown>(keyOf(route, input, "one"), answer);
}

/** Changes the matching answers that `useRead` holds. */
export function updateCached<R extends Route>(
  route: R,
  input: InputFilter<R>,
  change: (answer: RouteAnswer<R>) => RouteAnswer<R>,
) {
  queryClient.setQueriesData<unknown>({ queryKey: keyOf(route, input, "one") }, (answer: unknown) =>
    answer === undefined ? undefined : change(answer as RouteAnswer<R>),
  );
}

/** Changes each page of the matching lists that `usePagedRead` holds. */
export function updateCachedItems<R extends PagedRoute>(
  route: R,
  input: InputFilter<R>,
  change: (items: ItemOf<R>[], pageIndex: number) => ItemOf<R>[],
) {
  queryClient.setQueriesData<InfiniteData<{ items: ItemOf<R>[] }>>(
    { queryKey: keyOf(route, input, "pages") },
    (list) =>
      list && { ...list, pages: list.pages.map((page, index) => ({ ...page, items: change(page.items, index) })) },
  );
}
