/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_TIME_ZONE, formatYuan } from "@nightlife/contract";
import { List, When } from "../kit/parts";
import { inReach, newestFirst } from "../kit/reach";
import { page, type Translate } from "../kit/route";
import { Shell } from "../kit/Shell";
import { termOf } from "../kit/terms";

/** What each logged fact says to a reader. Ids and lists of stored fields say nothing, and are left out. */
function describe(detail: string, t: Translate): string {
  const named = (en: string, zh: string, value: unknown) => t(`${en} ${value}`, `${zh} ${value}`);
  const wordings: Record<string, (value: unknown) => string | false> = {
    title: String,
    name: String,
    label: String,
    reason: String,
    kind: (kind) => termOf(String(kind), t),
    role: (role) => termOf(String(role), t),
    isFeaturedHost: (is) => is === true && termOf("featured", t),
    suspended: (is) => is === true && termOf("suspended", t),
    amountFen: (fen) => formatYuan(Number(fen)),
    priceFen: (fen) => formatYuan(Number(fen)),
    discountFen: (fen) => named("discount", "立减", formatYuan(Number(fen))),
    minSpendFen: (fen) => named("minimum", "最低消费", formatYuan(Number(fen))),
    depositFen: (fen) => named("deposit", "订金", formatYuan(Number(fen))),
    capacity: (count) => named("capacity", "人数", count),
    quota: (count) => named("quota", "配额", count),
    boost: (points) => named("extra points", "额外热度", points),
    count: (count) => named("rows:", "行数", count),
    items: (count) => named("rows:", "行数", count),
  };
  return Object.entries(JSON.parse(detail) as Record<string, unknown>)
    .map(([name, value]) => wordings[name]?.(value))
    .filter(Boolean)
    .join(" · ");
}

export const logPages = [
  page("/log", "staff", async (visit) => {
    const { t } = visit;
    const changes = visit.scope.db
      .selectFrom("adminLog as log")
      .leftJoin("users as actor", "actor.id", "log.actorId")
      .leftJoin("users as subject", "subject.id", "log.subjectId")
      .leftJoin("venues", "venues.id", "log.venueId")
      .select([
        "log.id",
        "log.at",
        "log.actorId",
        "log.action",
        "log.detail",
        "actor.nickname",
        "actor.phone",
        "venues.name",
        "venues.timeZone",
        "subject.nickname as subjectName",
        "subject.phone as subjectPhone",
      ])
      .where(inReach(visit, "log.venueId"));
    return (
      <Shell title={t("Log", "操作日志")}>
        <List
          {...await newestFirst(visit, "log.id", changes)}
          empty={t("Nothing has been changed yet.", "还没有操作记录。")}
          columns={[
            [t("When", "时间"), ({ at, timeZone }) => <When at={at} zone={timeZone ?? DEFAULT_TIME_ZONE} />],
            [
              t("Who", "操作人"),
              ({ actorId, nickname, phone }) => (actorId ? nickname || phone || "—" : t("Command line", "命令行")),
            ],
            [
              t("Change", "操作"),
              ({ action, detail }) => (
                <>
                  {termOf(action, t)}
                  <p class="caption soft">{describe(detail, t)}</p>
                </>
              ),
            ],
            [t("About", "对象"), ({ name, subjectName, subjectPhone }) => name || subjectName || subjectPhone],
          ]}
        />
      </Shell>
    );
  }),
];
