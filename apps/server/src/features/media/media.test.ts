import { api } from "@nightlife/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { pictureStatus, plainPicture, upload } from "../../testing/pictures";
import { outcomeOf, testServer } from "../../testing/testServer";

const world = await testServer();
const ana = await world.person("Ana");

test("a photo is turned upright, shrunk and stripped, and served with no token", async () => {
  const sideways = plainPicture(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Ana" } });
  const image = await upload(world, ana, await sideways.jpeg().toBuffer());
  expect(image).toMatchObject({ width: 1200, height: 1600, placeholder: expect.stringMatching(/^data:image/) });

  const served = await fetch(world.url + image.url);
  expect(served.headers.get("cache-control")).toContain("immutable");
  expect(served.headers.get("content-type")).toBe("image/jpeg");
  const stored = await sharp(await served.arrayBuffer()).metadata();
  expect([stored.width, stored.height, stored.exif, stored.orientation]).toEqual([1200, 1600, undefined, undefined]);
  const thumb = await sharp(await (await fetch(world.url + image.thumbUrl)).arrayBuffer()).metadata();
  expect([thumb.width, thumb.height]).toEqual([480, 480]);
  expect(await pictureStatus(world, "/media/missing.jpg")).toBe(404);
});

test.each(["png", "webp", "gif", "avif"])("%s is read from its bytes, whatever it is called", async (format) => {
  expect(await upload(world, ana, await plainPicture().toFormat(format).toBuffer())).toMatchObject({ width: 64 });
});

test("a file that can't be used is refused with its cause", async () => {
  const photo = await plainPicture(800, 800).jpeg().toBuffer();
  const send = (...file) => outcomeOf(upload(world, ana, ...file));
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ["", "not a picture", svg, photo.subarray(0, photo.length / 2)])
    expect(await send(bytes)).toBe("422 image_unreadable");
  expect(await send(Buffer.alloc(10 * 2 ** 20 + 1))).toBe("413 image_too_large");
  expect(await send(await plainPicture(8000, 6400).jpeg().toBuffer())).toBe("413 image_too_many_pixels");
  expect(await send(photo, "picture")).toBe("400 image_missing");
  expect(await outcomeOf(ana.call(api.uploadMedia))).toBe("400 image_missing");
  expect(await outcomeOf(upload(world, { token: "none" }))).toBe("401 unauthenticated");
});

test("the 61st upload in ten minutes is refused, for that person alone", async () => {
  const busy = await world.person();
  const burst = await Promise.all(Array.from({ length: 70 }, () => outcomeOf(upload(world, busy))));
  expect(burst.filter((outcome) => outcome === "ok")).toHaveLength(60);
  expect(await outcomeOf(upload(world, busy))).toBe("429 rate_limited");
  expect(await outcomeOf(upload(world, ana))).toBe("ok");
});

test("an avatar must be one's own upload", async () => {
  const { url: avatarUrl } = await upload(world, ana);
  const other = await world.person();
  expect(await outcomeOf(other.call(api.updateMe, { body: { avatarUrl } }))).toBe("422 image_not_yours");
  expect(await ana.call(api.updateMe, { body: { avatarUrl } })).toMatchObject({ avatarUrl });
});

test("uploads go with the account, except those that an event shows", async () => {
  const leaver = await world.person();
  const [own, poster, portrait] = await Promise.all([1, 2, 3].map(() => upload(world, leaver)));
  await world.event({ posterUrl: poster.url, performers: [{ name: "DJ", photoUrl: portrait.url }] });
  await leaver.call(api.deleteMe);
  const statuses = [];
  for (const url of [own.url, own.thumbUrl, poster.url, portrait.url]) statuses.push(await pictureStatus(world, url));
  expect(statuses).toEqual([404, 404, 200, 200]);
});
