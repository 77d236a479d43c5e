import { api, type Post } from "@nightlife/contract";
import { confirm, toast } from "../../../components/feedback";
import { call, haptics, i18n, updateCachedItems } from "../../../services";

type Likes = Pick<Post, "liked" | "likeCount">;

const showLikes = (id: string, likes: Likes) =>
  updateCachedItems(api.listPosts, {}, (posts) => posts.map((post) => (post.id === id ? { ...post, ...likes } : post)));

/** For each post with a call under way: what the user last asked for. */
const wanted = new Map<string, boolean>();

/** Shows at once. Quick taps go out one at a time, so that the last one wins, and a failure puts the heart back. */
export async function toggleLike({ id, liked, likeCount }: Post) {
  haptics.tick();
  showLikes(id, { liked: !liked, likeCount: likeCount + (liked ? -1 : 1) });
  const sending = wanted.has(id);
  wanted.set(id, !liked);
  if (sending) return;

  let known: Likes = { liked, likeCount };
  try {
    while (known.liked !== wanted.get(id))
      known = await call(known.liked ? api.unlikePost : api.likePost, { params: { id } });
  } catch (error) {
    toast.failure(error);
  }
  wanted.delete(id);
  showLikes(id, known);
}

export async function askToDeletePost({ id }: Post) {
  const t = i18n.getFixedT(null, "feed", "post");
  if (
    !(await confirm({ title: t("deleteTitle"), message: t("deleteMessage"), confirmLabel: t("delete"), danger: true }))
  )
    return;
  try {
    await call(api.deletePost, { params: { id } });
    updateCachedItems(api.listPosts, {}, (posts) => posts.filter((post) => post.id !== id));
    toast.show(t("deleted"));
  } catch (error) {
    toast.failure(error);
  }
}
