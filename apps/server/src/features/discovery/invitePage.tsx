/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { FastifyInstance } from "fastify";
import { languageOfRequest, originOf } from "../../platform/http/endpoints";
import { sendPage } from "../../platform/http/page";
import { scopeOf, type Platform, type Scope } from "../../platform/scope";
import { loadEvents } from "../events/summaries";
import { isOver } from "../outings/access";
import { derive, selectOutings } from "../outings/summaries";
import { ClosedInvite, InviteLanding } from "./InviteLanding";

/** Messaging apps often take the punctuation after a link to be part of it. */
async function outingBehind(scope: Scope, linked: string) {
  const code = /^[\w-]*/.exec(linked)?.[0] ?? "";
  const row = await selectOutings(scope).where("outings.inviteCode", "=", code).executeTakeFirst();
  return row && derive(row, scope.now);
}

export function serveInvitePage(app: FastifyInstance, platform: Platform): void {
  app.get<{ Params: { "*": string } }>("/i/*", async (request, reply) => {
    const scope = scopeOf(platform);
    const language = languageOfRequest(request);
    const outing = await outingBehind(scope, request.params["*"]);
    if (!outing) return sendPage(reply.status(404), <ClosedInvite reason="unknown" language={language} />);
    if (isOver(outing) || outing.endsAt <= scope.now)
      return sendPage(reply.status(410), <ClosedInvite reason="over" language={language} />);

    const event = (await loadEvents(scope, [outing.eventId]))(outing.eventId);
    const origin = originOf(platform, request);
    return sendPage(reply, <InviteLanding outing={outing} event={event} origin={origin} language={language} />);
  });
}
