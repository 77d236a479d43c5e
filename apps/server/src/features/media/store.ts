import { mkdir, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { thumbUrlOf, type StoredImage } from "@nightlife/contract";
import { sql } from "kysely";
import { newSecretCode } from "../../platform/ids";
import { job } from "../../platform/jobs";
import { refuse } from "../../platform/refusal";
import { transact, type Platform, type Scope, type Work } from "../../platform/scope";
import { providedTo, slot } from "../../platform/slots";
import { renditionsOf } from "./renditions";

const fileOf = ({ config }: Platform, url: string) => join(config.mediaDir, basename(url));
const anyUrl = (urls: string[]) => sql<string>`any(${urls}::text[])`;

async function deleteFiles(platform: Platform, urls: string[]) {
  for (const url of [...urls, ...urls.map(thumbUrlOf)]) await rm(fileOf(platform, url), { force: true });
}

/**
 * Call it outside any transaction. A picture with no owner, such as a poster, outlives whoever uploaded it.
 * `allow` runs in the transaction that records the picture, and may refuse it.
 */
export async function storeImage(
  platform: Platform,
  ownerId: string | null,
  bytes: Buffer,
  allow?: (work: Work) => Promise<void>,
): Promise<StoredImage> {
  const { feed, thumb, ...look } = await renditionsOf(bytes);
  const url = `/media/${newSecretCode()}.jpg`;
  const thumbUrl = thumbUrlOf(url);
  await mkdir(platform.config.mediaDir, { recursive: true });
  await Promise.all([writeFile(fileOf(platform, url), feed), writeFile(fileOf(platform, thumbUrl), thumb)]);
  try {
    await transact(platform, async (work) => {
      await allow?.(work);
      await work.db
        .insertInto("images")
        .values({ url, ownerId, ...look })
        .execute();
    });
  } catch (error) {
    await deleteFiles(platform, [url]);
    throw error;
  }
  return { url, thumbUrl, ...look };
}

export async function requireOwnImages({ db }: Scope, userId: string, urls: string[], field?: string): Promise<void> {
  if (urls.length === 0) return;
  const own = await db
    .selectFrom("images")
    .select("url")
    .where("url", "=", anyUrl(urls))
    .where("ownerId", "=", userId)
    .execute();
  if (own.length < new Set(urls).size) refuse("image_not_yours", {}, field);
}

/** Loads pictures in one query, by their URLs. */
export async function loadImages({ db }: Scope, urls: string[]): Promise<Map<string, StoredImage>> {
  const rows = await db
    .selectFrom("images")
    .select(["url", "width", "height", "placeholder"])
    .where("url", "=", anyUrl(urls))
    .execute();
  return new Map(rows.map((row) => [row.url, { ...row, thumbUrl: thumbUrlOf(row.url) }]));
}

export const deleteImageFiles = job<{ urls: string[] }>(
  "delete-image-files",
  { retries: 10, keepMinutes: 7 * 24 * 60 },
  (platform, { urls }) => deleteFiles(platform, urls),
);

/** Says which of these pictures a venue shows. */
export const venuePictures = slot<(scope: Scope, urls: string[]) => Promise<string[]>>("venue pictures");

/** Deletes pictures for good. Those that a venue shows stay, with no owner. */
export async function removeImages(work: Work, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const kept: string[] = [];
  for (const shownByVenues of providedTo(work.platform, venuePictures)) kept.push(...(await shownByVenues(work, urls)));
  const gone = urls.filter((url) => !kept.includes(url));
  await work.db.updateTable("images").set({ ownerId: null }).where("url", "=", anyUrl(kept)).execute();
  await work.db.deleteFrom("images").where("url", "=", anyUrl(gone)).execute();
  await deleteImageFiles.enqueue(work, { urls: gone });
}

export async function removeUploadsOf(work: Work, { userId }: { userId: string }): Promise<void> {
  const uploads = await work.db.selectFrom("images").select("url").where("ownerId", "=", userId).execute();
  await removeImages(
    work,
    uploads.map(({ url }) => url),
  );
}
