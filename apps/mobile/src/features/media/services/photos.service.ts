import { api, limits, mediaLimits, type StoredImage } from "@nightlife/contract";
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { confirm, toast } from "../../../components/feedback";
import { CallError, i18n, requestAsUser } from "../../../services";
import { photoPart } from "./photoPart";

/** A picture on this phone. */
export type LocalPhoto = { uri: string; width: number; height: number };

const UPLOAD_TIMEOUT_MS = 60_000;
const JPEG_QUALITY = 0.85;

async function explainDenial() {
  const t = i18n.getFixedT(null, "media", "denied");
  if (await confirm({ title: t("title"), message: t("message"), confirmLabel: t("openSettings") }))
    await Linking.openSettings();
}

/** Asks for photo access now, and explains a denial. Gives nothing when denied or cancelled. */
export async function pickPhotos(limit = 1): Promise<LocalPhoto[]> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) {
    await explainDenial();
    return [];
  }
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: limit,
    });
    // Browsers and some Android pickers ignore the limit.
    if (assets && assets.length > limit) toast.show(i18n.t("media:tooMany", { total: limit }));
    return (assets ?? []).slice(0, limit).map(({ uri, width, height }) => ({ uri, width, height }));
  } catch {
    toast.failure(i18n.t("media:unreadable"));
    return [];
  }
}

/** Encoding afresh turns HEIC into JPEG, and leaves the photo's location behind. */
async function toJpeg(
  { uri }: LocalPhoto,
  edit: (context: ImageManipulatorContext, width: number, height: number) => unknown,
) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // A picker's own sizes can be missing, or ignore the photo's rotation.
    const upright = await context.renderAsync();
    edit(context, upright.width, upright.height);
    upright.release();
    const edited = await context.renderAsync();
    const saved = await edited.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    edited.release();
    return saved;
  } finally {
    context.release();
  }
}

/** A JPEG no larger than the feed shows. */
export const shrinkPhoto = (photo: LocalPhoto): Promise<LocalPhoto> =>
  toJpeg(photo, (context, width, height) => {
    const side = mediaLimits.feedPixels;
    if (Math.max(width, height) > side) context.resize(width > height ? { width: side } : { height: side });
  });

/** The middle of the photo, as an avatar's square JPEG. */
export const squarePhoto = (photo: LocalPhoto): Promise<LocalPhoto> =>
  toJpeg(photo, (context, width, height) => {
    const side = Math.min(width, height);
    context
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: limits.avatarPixels, height: limits.avatarPixels });
  });

/** Uploads a shrunk or squared photo and gives its `/media/…` path. Progress runs from 0 to 1. */
export async function uploadPhoto(
  { uri }: Pick<LocalPhoto, "uri">,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const data = new FormData();
  data.append("file", await photoPart(uri));
  const { url } = await requestAsUser<StoredImage>({
    method: api.uploadMedia.method,
    url: api.uploadMedia.path,
    headers: { "content-type": "multipart/form-data" },
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return url;
}

/** For a post or a message. The phone may have cleared away a photo that waited in a draft, which is said as such. */
export async function shrinkAndUpload(photo: LocalPhoto, onProgress?: (fraction: number) => void) {
  const shrunk = await shrinkPhoto(photo).catch(() => {
    throw new CallError("image_unreadable", i18n.t("media:unreadable"));
  });
  return uploadPhoto(shrunk, onProgress);
}
