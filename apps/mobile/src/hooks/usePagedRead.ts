import type { Route } from "@nightlife/contract";
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { keyOf, type ItemOf, type PagedRoute } from "../services/api/cache";
import { call, type LooseInput, type RouteArguments } from "../services/api/call";
import { useRefetchOnReturn } from "./useRefetchOnReturn";

type Page = { items: unknown[]; nextCursor: string | null };
type PagedOptions = {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  /** Keeps the old rows on screen while a changed filter loads. */
  keepPrevious?: boolean;
};

const flatten = ({ pages }: InfiniteData<Page>) => pages.flatMap((page) => page.items);

/** A list that follows `nextCursor`. `data` is the items of every loaded page. */
export function usePagedRead<R extends PagedRoute>(
  route: R,
  ...rest: RouteArguments<R, PagedOptions>
): UseInfiniteQueryResult<ItemOf<R>[]>;
export function usePagedRead(
  route: Route,
  input: unknown = {},
  { keepPrevious, ...options }: PagedOptions = {},
): UseInfiniteQueryResult<unknown[]> {
  const { params, query } = input as LooseInput;
  const list = useInfiniteQuery({
    queryKey: keyOf(route, input, "pages"),
    queryFn: ({ pageParam, signal }) =>
      call(route, { params, query: { ...query, cursor: pageParam ?? undefined } }, { signal }) as Promise<Page>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  useRefetchOnReturn(list);
  return list;
}
