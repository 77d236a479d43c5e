import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { venuePictures } from "../media/store";
import { reportables } from "../moderation/reports";
import { getHome } from "./home";
import { shownByEvents } from "./pictures";
import { createPost, deleteOwnPost, forgetPostsOf, setLiked } from "./posting";
import { getProfile, listPosts } from "./reading";
import { reportableKinds } from "./reportables";
import { migrations } from "./schema";

export const feed: Feature = {
  migrations,
  endpoints: [
    read(api.getHome, (scope, { viewer, query }) => getHome(scope, viewer, query.posts !== "none")),
    read(api.listPosts, (scope, { viewer, query }) => listPosts(scope, viewer.id, query)),
    write(api.createPost, (work, { viewer, body }) => createPost(work, viewer, body)),
    write(api.deletePost, (work, { viewer, params }) => deleteOwnPost(work, viewer.id, params.id).then(() => ok)),
    write(api.likePost, (work, { viewer, params }) => setLiked(work, viewer.id, params.id, true)),
    write(api.unlikePost, (work, { viewer, params }) => setLiked(work, viewer.id, params.id, false)),
    read(api.getProfile, (scope, { viewer, params }) => getProfile(scope, viewer.id, params.id)),
  ],
  provides: [
    provide(accountClosing, forgetPostsOf),
    provide(venuePictures, shownByEvents),
    ...reportableKinds.map((kind) => provide(reportables, kind)),
  ],
};
