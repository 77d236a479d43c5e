import { savedReplyLimits, type Language, type Wording } from "@nightlife/contract";
import { newId } from "../../platform/ids";
import { wholeList } from "../../platform/paging";
import { refuse } from "../../platform/refusal";
import { takeTurnOn, type Scope, type Work } from "../../platform/scope";

const STANDARD_REPLIES: Wording[] = [
  { en: "Coming right over.", zh: "马上过来。" },
  { en: "Your table is ready. Show your pass at the door.", zh: "桌台已备好，到门口出示入场码即可。" },
  { en: "No problem, I'll keep your table.", zh: "没问题，桌台给你留着。" },
  { en: "Let me check, and I'll get back to you.", zh: "我确认一下，稍后回复你。" },
  { en: "Thank you for coming. Get home safely!", zh: "感谢光临，回去路上注意安全！" },
];

const ownReplies = ({ db }: Scope, userId: string) =>
  db.selectFrom("savedReplies").select(["id", "text"]).where("userId", "=", userId).orderBy("id", "desc").execute();

export async function listSavedReplies(scope: Scope, userId: string, language: Language) {
  const standard = STANDARD_REPLIES.map((wording) => ({ id: null, text: wording[language] }));
  return wholeList([...(await ownReplies(scope, userId)), ...standard]);
}

export async function saveReply(work: Work, userId: string, text: string) {
  await takeTurnOn(work, `saved replies ${userId}`);
  const replies = await ownReplies(work, userId);
  const same = replies.find((reply) => reply.text === text);
  if (same) return same;
  if (replies.length >= savedReplyLimits.count) refuse("too_many_replies", { max: savedReplyLimits.count }, "text");

  const reply = { id: newId(), userId, text };
  await work.db.insertInto("savedReplies").values(reply).execute();
  return reply;
}

export async function deleteSavedReply({ db }: Work, userId: string, id: string): Promise<void> {
  await db.deleteFrom("savedReplies").where("userId", "=", userId).where("id", "=", id).execute();
}

export async function forgetSavedReplies({ db }: Work, { userId }: { userId: string }): Promise<void> {
  await db.deleteFrom("savedReplies").where("userId", "=", userId).execute();
}
