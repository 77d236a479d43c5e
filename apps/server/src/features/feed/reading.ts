import { sql, type InferResult } from "kysely";
import { idCursor, toPage, type PageQuery } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import { loadPeople } from "../accounts/people";
import { getUser } from "../accounts/users";
import { loadImages } from "../media/store";
import { notBlocked } from "../moderation/blocks";
import { loadShownEvents, loadShownOutings } from "./attachments";

const selectPosts = ({ db }: Scope, viewerId: string) =>
  db
    .selectFrom("posts")
    .selectAll("posts")
    .select(
      sql<boolean>`exists (select from post_likes where post_id = posts.id and user_id = ${viewerId})`.as("liked"),
    );

/** At most six more queries, however many posts there are. */
async function viewPosts(scope: Scope, viewerId: string, rows: InferResult<ReturnType<typeof selectPosts>>) {
  const [personOf, images, outings, events] = await Promise.all([
    loadPeople(
      scope,
      rows.map(({ authorId }) => authorId),
    ),
    loadImages(
      scope,
      rows.flatMap(({ imageUrls }) => imageUrls),
    ),
    loadShownOutings(
      scope,
      viewerId,
      rows.flatMap(({ outingId }) => outingId ?? []),
    ),
    loadShownEvents(
      scope,
      viewerId,
      rows.flatMap(({ eventId }) => eventId ?? []),
    ),
  ]);
  return rows.map((row) => ({
    ...row,
    author: personOf(row.authorId),
    images: row.imageUrls.flatMap((url) => images.get(url) ?? []),
    outing: outings.get(row.outingId ?? "") ?? null,
    event: events.get(row.eventId ?? "") ?? null,
  }));
}

export async function getPost(scope: Scope, viewerId: string, id: string) {
  const rows = await selectPosts(scope, viewerId).where("posts.id", "=", id).execute();
  return (await viewPosts(scope, viewerId, rows))[0] ?? refuse("not_found");
}

/** A former host's posts leave the feed, and stay on their profile. */
export async function listPosts(scope: Scope, viewerId: string, asked: PageQuery & { authorId?: string }) {
  const before = idCursor(asked);
  const { authorId } = asked;
  // A scalar subquery, not a join: the planner then walks the index and stops at a full page, instead of sorting.
  let query = selectPosts(scope, viewerId).where(sql<boolean>`(
    select suspended_at is null and ${authorId ? sql`true` : sql`is_featured_host`} and ${notBlocked(viewerId, "users.id")}
    from users where id = ${authorId ?? sql`posts.author_id`})`);
  if (authorId) query = query.where("posts.authorId", "=", authorId);
  if (before) query = query.where("posts.id", "<", before);
  const rows = await query
    .orderBy("posts.id", "desc")
    .limit(asked.limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, asked, ({ id }) => id);
  return { items: await viewPosts(scope, viewerId, items), nextCursor };
}

export async function getProfile(scope: Scope, viewerId: string, userId: string) {
  const { suspendedAt, id, nickname, avatarUrl, isFeaturedHost, isMember, bio, city, gender } = await getUser(
    scope,
    userId,
  );
  if (suspendedAt) refuse("not_found");
  const block = scope.db
    .selectFrom("blocks")
    .select("blockedId")
    .where("blockerId", "=", viewerId)
    .where("blockedId", "=", userId);
  const blocked = (await block.executeTakeFirst()) !== undefined;
  return { id, nickname, avatarUrl, isFeaturedHost, isMember, bio, city, gender, blocked };
}
