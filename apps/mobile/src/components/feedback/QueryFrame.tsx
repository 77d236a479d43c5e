import type { ReactNode } from "react";
import { isGone } from "../../services/api/cache";
import { PageFrame } from "../ui/PageFrame";
import { LoadFailure } from "./LoadFailure";
import { SkeletonCards } from "./SkeletonCards";

type QueryFrameProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** For a part of a page. Otherwise the skeleton and the failure get a PageFrame, and the children bring their own. */
  inline?: boolean;
};

export function QueryFrame<Data>({ query, children, skeleton, inline }: QueryFrameProps<Data>) {
  const { data, error, refetch } = query;
  if (data !== undefined && !isGone(error)) return children(data);
  const state = error ? (
    <LoadFailure error={error} onRetry={refetch} />
  ) : (
    (skeleton ?? <SkeletonCards count={inline ? 1 : 3} />)
  );
  return inline ? state : <PageFrame>{state}</PageFrame>;
}
