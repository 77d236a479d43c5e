import { mediaLimits } from "@nightlife/contract";
import type { FastifyRequest } from "fastify";
import { sql } from "kysely";
import { wholeFile } from "../../platform/http/wholeFile";
import { refuse } from "../../platform/refusal";
import type { Scope } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";
import { pinAccount } from "../accounts/users";
import { storeImage } from "./store";

async function requireAllowance({ db }: Scope, { id: userId, role }: Viewer) {
  // Operations uploads a season's posters in one sitting.
  if (role === "admin") return;
  const { count, minutes } = mediaLimits.uploads;
  const recent = db
    .selectFrom("images")
    .select("url")
    .where("ownerId", "=", userId)
    .where("uploadedAt", ">", sql<Date>`now() - make_interval(mins => ${minutes})`);
  if (
    await recent
      .offset(count - 1)
      .limit(1)
      .executeTakeFirst()
  )
    refuse("rate_limited");
}

async function readFile(request: FastifyRequest): Promise<Buffer> {
  const { megabytes } = mediaLimits;
  try {
    const part = await request.file({ limits: { fileSize: megabytes * 2 ** 20, files: 1, parts: 10 } });
    if (part?.fieldname === "file") return await wholeFile(request.server, part);
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      refuse("image_too_large", { megabytes }, "file");
  }
  return refuse("image_missing", {}, "file");
}

export async function receiveUpload(scope: Scope, viewer: Viewer, request: FastifyRequest) {
  await requireAllowance(scope, viewer);
  return storeImage(scope.platform, viewer.id, await readFile(request), async (work) => {
    // Again, in turn: a burst passes the first check together, and the account may have closed meanwhile.
    if (!(await pinAccount(work, viewer.id))) refuse("unauthenticated");
    await requireAllowance(work, viewer);
  });
}
