import { limits, type EventSummary } from "@nightlife/contract";
import { v4 as uuid } from "uuid";
import { create } from "zustand";
import { CallError, createUserStore } from "../../../services";
import { pickPhotos, shrinkAndUpload, type LocalPhoto } from "../../media/services/photos.service";

/** `url` is set once it is on the server. */
export type DraftPhoto = LocalPhoto & { key: string; url?: string };
/** An outing at `event`, or without `outingId` the event itself. */
export type Attachment = { title: string; event: EventSummary; outingId?: string };
type PostDraft = { text: string; photos: DraftPhoto[]; attachment: Attachment | null };

const EMPTY: PostDraft = { text: "", photos: [], attachment: null };

export const usePostDraft = createUserStore("postDraft", EMPTY);

type Upload = { progress: number; failure?: string };

/** By photo key. It is not stored, so after a restart whatever has no `url` is sent again. */
export const useUploads = create<Record<string, Upload | undefined>>(() => ({}));

const changePhotos = (change: (photos: DraftPhoto[]) => DraftPhoto[]) =>
  usePostDraft.setState(({ photos }) => ({ photos: change(photos) }));

async function upload(key: string) {
  const photo = usePostDraft.getState().photos.find((each) => each.key === key);
  if (!photo) return;
  try {
    const url = await shrinkAndUpload(photo, (progress) => useUploads.setState({ [key]: { progress } }));
    changePhotos((photos) => photos.map((each) => (each.key === key ? { ...each, url } : each)));
  } catch (error) {
    useUploads.setState({ [key]: { progress: 0, failure: CallError.from(error).message } });
  }
}

// One at a time: a decoded photo takes tens of megabytes, and a weak signal finishes one upload sooner than nine.
let queue = Promise.resolve();

/** Sends every photo that is neither on the server nor on its way. It carries on after the page is left. */
export function uploadRemaining() {
  for (const { key, url } of usePostDraft.getState().photos) {
    const earlier = useUploads.getState()[key];
    if (url || (earlier && !earlier.failure)) continue;
    useUploads.setState({ [key]: { progress: 0 } });
    queue = queue.then(() => upload(key));
  }
}

export async function addDraftPhotos() {
  const picked = await pickPhotos(limits.postImages - usePostDraft.getState().photos.length);
  changePhotos((photos) =>
    [...photos, ...picked.map((photo) => ({ ...photo, key: uuid() }))].slice(0, limits.postImages),
  );
  uploadRemaining();
}

export const removeDraftPhoto = (key: string) => changePhotos((photos) => photos.filter((photo) => photo.key !== key));

export const moveDraftPhoto = (from: number, to: number) =>
  changePhotos((photos) => {
    const arranged = [...photos];
    arranged.splice(to, 0, ...arranged.splice(from, 1));
    return arranged;
  });

export function discardPostDraft() {
  usePostDraft.setState(EMPTY);
  useUploads.setState({}, true);
}
