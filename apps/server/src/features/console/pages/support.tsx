/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_TIME_ZONE, limits, messageLine, text } from "@nightlife/contract";
import { z } from "zod";
import { listSupportThreads, readSupportThread, replyAsSupport } from "../../chat/support";
import { Field, Form } from "../kit/Form";
import { Badge, List, More, When } from "../kit/parts";
import { pageWanted } from "../kit/reach";
import { change, page } from "../kit/route";
import { Shell } from "../kit/Shell";

const inbox = page("/support", "admin", async (visit) => {
  const { t } = visit;
  return (
    <Shell title={t("Support", "客服")}>
      <List
        {...await listSupportThreads(visit.scope, pageWanted(visit))}
        empty={t("Nobody has written to support.", "还没有人联系客服。")}
        columns={[
          [t("From", "用户"), ({ id, nickname, phone }) => <a href={`/console/support/${id}`}>{nickname || phone}</a>],
          [t("Latest", "最新消息"), ({ preview }) => <p class="brief">{preview || t("Photo", "图片")}</p>],
          [t("When", "时间"), ({ lastAt }) => <When at={lastAt} zone={DEFAULT_TIME_ZONE} />],
          [t("State", "状态"), ({ waiting }) => <Badge of={waiting ? "waiting" : "answered"} />],
        ]}
      />
    </Shell>
  );
});

const thread = page("/support/:id", "admin", async ({ t, scope, id, query, language }) => {
  const { nickname, phone, userId, messages, nextCursor } = await readSupportThread(scope, id, query.cursor);
  return (
    <Shell title={nickname || t("Support", "客服")} about={<a href={`/console/people/${userId}`}>{phone}</a>}>
      <More cursor={nextCursor} label={t("Earlier messages", "更早的消息")} />
      <div class="stack">
        {messages.map((message) => (
          <div key={message.id} class={message.senderId === userId ? "bubble" : "bubble ours"}>
            {message.imageUrl && (
              <a href={message.imageUrl}>
                <img class="picture" src={message.imageUrl} alt={t("Photo", "图片")} />
              </a>
            )}
            <p>{messageLine(message, language)}</p>
            <p class="caption">
              <When at={message.sentAt} zone={DEFAULT_TIME_ZONE} />
            </p>
          </div>
        ))}
      </div>
      <p>
        <a class="button" href={`/console/support/${id}`}>
          {t("Check for new messages", "查看新消息")}
        </a>
      </p>
      <Form action={`/console/support/${id}/reply`} submit={t("Send", "发送")}>
        <Field name="text" type="lines" label={t("Reply", "回复")} />
      </Form>
    </Shell>
  );
});

export const supportPages = [
  inbox,
  thread,
  change(thread, "reply", "admin", z.object({ text: text(limits.message, 1) }), (work, form, { viewer, id }) =>
    replyAsSupport(work, viewer, id, form.text),
  ),
];
