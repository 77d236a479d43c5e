import { sql, type RawBuilder } from "kysely";
import type { Scope, Work } from "../../platform/scope";
import { removeImages } from "../media/store";

/** Those of these URLs for which the condition, which calls each `url`, holds. */
async function urlsWhere({ db }: Scope, urls: string[], condition: RawBuilder<unknown>) {
  const { rows } = await sql<{ url: string }>`select url from unnest(${urls}::text[]) url where ${condition}`.execute(
    db,
  );
  return rows.map(({ url }) => url);
}

export const shownByEvents = (scope: Scope, urls: string[]) =>
  urlsWhere(
    scope,
    urls,
    sql`url in (select poster_url from events
      union all select jsonb_array_elements(performers) ->> 'photoUrl' from events)`,
  );

/** Deletes those of someone's pictures that their avatar, posts and messages no longer show. */
export async function removeUnusedImages(work: Work, ownerId: string, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const unused = sql`not exists (select from users where id = ${ownerId} and avatar_url = url)
    and not exists (select from posts where author_id = ${ownerId} and url = any(image_urls))
    and not exists (select from messages where sender_id = ${ownerId} and image_url = url)`;
  await removeImages(work, await urlsWhere(work, urls, unused));
}
