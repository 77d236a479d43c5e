import { mediaLimits } from "@nightlife/contract";
import sharp from "sharp";
import { refuse } from "../../platform/refusal";

const PLACEHOLDER_PIXELS = 12;

const FORMATS = ["jpeg", "png", "webp", "gif", "heif"];

const unreadable = () => refuse("image_unreadable", {}, "file");

/** Upright copies with no metadata. The type is read from the bytes, never from a name or a header. */
export async function renditionsOf(bytes: Buffer) {
  const { megabytes, megapixels, feedPixels, thumbPixels } = mediaLimits;
  if (bytes.length === 0) unreadable();
  if (bytes.length > megabytes * 2 ** 20) refuse("image_too_large", { megabytes }, "file");
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  if (!FORMATS.includes(header.format)) unreadable();
  if (header.width * header.height > megapixels * 1e6) refuse("image_too_many_pixels", { megapixels }, "file");

  // Phones write JPEGs with harmless warnings, so only real damage is refused.
  const { data: feed, info } = await sharp(bytes, { failOn: "error" })
    .autoOrient()
    .resize(feedPixels, feedPixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const [thumb, blur] = await Promise.all([
    sharp(feed).resize(thumbPixels, thumbPixels, { withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer(),
    sharp(feed).resize(PLACEHOLDER_PIXELS, PLACEHOLDER_PIXELS).webp({ quality: 50 }).toBuffer(),
  ]);
  const placeholder = `data:image/webp;base64,${blur.toString("base64")}`;
  return { feed, thumb, placeholder, width: info.width, height: info.height };
}
