import { api, type Post } from "@nightlife/contract";
import { confirm, toast } from "../../../components/feedback";
import { call, haptics, i18n, updateCachedItems } from "../../../services";
import { saveHeart } from "../../events/services/saveHeart";

type Likes = Pick<Post, "liked" | "likeCount">;

const showLikes = (id: string, likes: Likes) =>
  updateCachedItems(api.listPosts, {}, (posts) => posts.map((post) => (post.id === id ? { ...post, ...likes } : post)));

/** Shows at once, and goes back if it can't be saved. */
export function toggleLike({ id, liked, likeCount }: Post) {
  haptics.tick();
  showLikes(id, { liked: !liked, likeCount: likeCount + (liked ? -1 : 1) });
  let known: Likes = { liked, likeCount };
  return saveHeart(id, !liked, {
    save: async (on) => (known = await call(on ? api.likePost : api.unlikePost, { params: { id } })),
    onSettled: () => showLikes(id, known),
  });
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
