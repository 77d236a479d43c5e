import { limits } from "@nightlife/contract";
import { wholeList } from "../../platform/paging";
import type { Scope } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { listHotEvents } from "../catalogue/hotEvents";
import { listPublicOutings } from "../discovery/publicOutings";
import { listNextThings } from "./nextThings";
import { listPosts } from "./reading";

const HOME_OUTINGS = 10;

export async function getHome(scope: Scope, viewer: Viewer, withPosts: boolean) {
  const [hotEvents, outings, posts, next] = await Promise.all([
    listHotEvents(scope, viewer),
    listPublicOutings(scope, viewer.id, { order: "featured", limit: HOME_OUTINGS }),
    withPosts ? listPosts(scope, viewer.id, { limit: limits.pageSize }) : wholeList([]),
    listNextThings(scope, viewer.id),
  ]);
  return { hotEvents, outings: outings.items, posts: posts.items, postsCursor: posts.nextCursor, next };
}
