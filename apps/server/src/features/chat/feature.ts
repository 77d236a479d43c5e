import { api } from "@nightlife/contract";
import type { Feature } from "../../platform/feature";
import { ok, read, write } from "../../platform/http/endpoints";
import { onSocket } from "../../platform/realtime";
import { transact } from "../../platform/scope";
import { provide } from "../../platform/slots";
import { accountClosing } from "../accounts/users";
import { pushMessage } from "./pushing";
import { countUnread, listMessages, markRead } from "./reading";
import { forgetMessages } from "./removal";
import { migrations } from "./schema";
import { announceTyping, sendMessage } from "./sending";
import { ownThread, requireThread } from "./threads";

export const chat: Feature = {
  migrations,
  endpoints: [
    read(api.listMessages, (scope, { viewer, params, query }) => listMessages(scope, viewer.id, params.id, query)),
    read(api.countUnread, (scope, { viewer }) => countUnread(scope, viewer.id)),
    write(api.markThreadRead, (work, { viewer, params, body }) =>
      markRead(work, viewer.id, params.id, body.seq).then(() => ok),
    ),
    write(api.openSupportThread, async (work, { viewer }) => ({
      threadId: await ownThread(work, "support", viewer.id),
    })),
  ],
  sockets: [
    onSocket("thread:join", async (scope, { viewer, payload }) => {
      const { lastSeq } = await requireThread(scope, viewer.id, payload.threadId);
      return { ...ok, lastSeq };
    }),
    onSocket("message:send", ({ platform }, { viewer, payload }) =>
      transact(platform, (work) => sendMessage(work, viewer.id, payload)),
    ),
    onSocket("thread:typing", (scope, { viewer, payload }) =>
      announceTyping(scope, viewer, payload.threadId).then(() => ok),
    ),
  ],
  sweeps: [pushMessage],
  provides: [provide(accountClosing, forgetMessages)],
};
