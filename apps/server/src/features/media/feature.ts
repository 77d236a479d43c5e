import multipart from "@fastify/multipart";
import serveStatic from "@fastify/static";
import { api, mediaUrl } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { read } from "../../platform/http/endpoints";
import { refuse } from "../../platform/refusal";
import { provide } from "../../platform/slots";
import { accountClosing, profileChanged } from "../accounts/users";
import { migrations } from "./schema";
import { deleteImageFiles, removeUploadsOf, requireOwnImages } from "./store";
import { receiveUpload } from "./upload";

export const media: Feature = {
  migrations,
  sweeps: [deleteImageFiles],
  endpoints: [read(api.uploadMedia, (scope, { viewer, request }) => receiveUpload(scope, viewer, request))],
  provides: [
    provide(profileChanged, (work, { userId, avatarUrl }) =>
      requireOwnImages(work, userId, avatarUrl ? [avatarUrl] : [], "avatarUrl"),
    ),
    provide(accountClosing, removeUploadsOf),
  ],
  async mount(app, { config }) {
    await app.register(multipart);
    await app.register(serveStatic, { root: config.mediaDir, serve: false, suppressWarning: true });
    app.get<{ Params: { name: string } }>("/media/:name", ({ params: { name } }, reply) => {
      if (!mediaUrl.safeParse(`/media/${name}`).success) refuse("not_found");
      return reply
        .header("cross-origin-resource-policy", "cross-origin")
        .sendFile(name, { maxAge: "1y", immutable: true });
    });
  },
};
