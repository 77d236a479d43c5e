import { firstCharacters, messageLine, noticeText, type Wording } from "@nightlife/contract";
import { sql } from "kysely";
import { job } from "../../platform/jobs";
import { scopeOf } from "../../platform/scope";
import { pushTo } from "../push/sending";
import { hasBlocked, senderOf, toMessage } from "./views";

const PRODUCT_NAME: Wording = { en: "Nightlife", zh: "Nightlife" };
const SUPPORT_NAME: Wording = { en: "Support", zh: "客服" };
const BODY_CHARACTERS = 160;

/** Who gets it is decided as it goes out: not someone who has since left, or has already read it. */
export const pushMessage = job<{ threadId: string; seq: number }>(
  "push-message",
  { retries: 5, keepMinutes: 60 },
  async (platform, { threadId, seq }, jobId) => {
    const scope = scopeOf(platform);
    const rows = await scope.db
      .selectFrom("messages")
      .innerJoin("threads", "threads.id", "messages.threadId")
      .innerJoin("threadMembers as member", "member.threadId", "threads.id")
      .selectAll("messages")
      .select(["threads.kind", "member.userId"])
      .where("messages.threadId", "=", threadId)
      .where("seq", "=", seq)
      .where("removed", "=", false)
      .where("member.readSeq", "<", seq)
      .whereRef("member.userId", "is distinct from", "senderId")
      .where((eb) => eb.not(hasBlocked(sql.ref("member.userId"), sql.ref("messages.senderId"))))
      .execute();
    const [row] = rows;
    if (!row) return;

    const message = toMessage(row, await senderOf(scope, row));
    const userIds = rows.map(({ userId }) => userId);
    await pushTo(platform, userIds, jobId, (language) => ({
      title: row.kind === "support" ? SUPPORT_NAME[language] : message.sender?.nickname || PRODUCT_NAME[language],
      body: firstCharacters(
        (row.notice && noticeText(row.notice, language)) ?? messageLine(message, language),
        BODY_CHARACTERS,
      ),
      data: row.notice?.opens ?? { screen: "thread", id: threadId },
    }));
  },
);
