import sharp from "sharp";

export const plainPicture = (width = 64, height = 48, background = "tomato") =>
  sharp({ create: { width, height, channels: 3, background } });

/** Posts a file to /media, and throws a refusal as the test client does. */
export async function upload({ url }, { token }, bytes = undefined, field = "file") {
  const body = new FormData();
  body.append(field, new Blob([bytes ?? (await plainPicture().jpeg().toBuffer())], { type: "image/jpeg" }), "a.jpg");
  const response = await fetch(`${url}/media`, { method: "POST", body, headers: { authorization: `Bearer ${token}` } });
  const answer = await response.json();
  if (response.ok) return answer;
  throw Object.assign(new Error(answer.error.message), { status: response.status, code: answer.error.code });
}

/** The status that a picture's URL answers, once queued deletions have run. */
export async function pictureStatus(world, url) {
  await world.advance(0);
  return (await fetch(world.url + url, { method: "HEAD" })).status;
}
