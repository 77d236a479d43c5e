import { z } from "zod";
import { mediaUrl } from "../core/fields";
import { refusal } from "../core/refusal";
import { route } from "../core/route";

export const mediaLimits = {
  megabytes: 10,
  megapixels: 50,
  /** The longer side of the stored picture. */
  feedPixels: 1600,
  thumbPixels: 480,
  uploads: { count: 60, minutes: 10 },
} as const;

export const storedImage = z.object({
  url: mediaUrl,
  thumbUrl: mediaUrl,
  width: z.int(),
  height: z.int(),
  /** A few blurred pixels as a data URL, to show while the picture loads. */
  placeholder: z.string(),
});
export type StoredImage = z.infer<typeof storedImage>;

/** The small square copy that is stored beside every picture. */
export const thumbUrlOf = (url: string) => url.replace(/\.jpg$/, "-thumb.jpg");

export const mediaRoutes = {
  uploadMedia: route({
    method: "POST",
    path: "/media",
    summary: "Upload one picture, as the multipart field `file`",
    access: "user",
    response: storedImage,
  }),
};

export const mediaRefusals = {
  image_missing: refusal(
    400,
    "Send one picture, as the multipart field “file”.",
    "请通过 multipart 字段“file”上传一张图片。",
  ),
  image_unreadable: refusal(
    422,
    "That file isn't a picture we can read. Use JPEG, PNG, WebP, GIF or AVIF.",
    "无法读取该图片，请使用 JPEG、PNG、WebP、GIF 或 AVIF 格式。",
  ),
  image_too_large: refusal(413, "A picture can be at most {megabytes} MB.", "图片不能超过 {megabytes} MB。"),
  image_too_many_pixels: refusal(
    413,
    "A picture can have at most {megapixels} megapixels.",
    "图片不能超过 {megapixels} 百万像素。",
  ),
  image_not_yours: refusal(422, "Use a picture that you uploaded yourself.", "请使用你自己上传的图片。"),
};
