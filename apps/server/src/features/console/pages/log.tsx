/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_TIME_ZONE, formatYuan } from "@nightlife/contract";
import { List, When } from "../kit/parts";
import { inReach, newestFirst } from "../kit/reach";
import { page } from "../kit/route";
import { Shell } from "../kit/Shell";
import { termOf } from "../kit/terms";

function describe(detail: string): string {
  return Object.entries(JSON.parse(detail) as Record<string, unknown>)
    .filter(([name]) => !/Ids?$/.test(name))
    .map(([name, value]) =>
      name.endsWith("Fen") ? `${name.slice(0, -3)}: ${formatYuan(Number(value))}` : `${name}: ${String(value)}`,
    )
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
            [t("Who", "操作人"), ({ nickname, phone }) => nickname || phone || "—"],
            [
              t("Change", "操作"),
              ({ action, detail }) => (
                <>
                  {termOf(action, t)}
                  <p class="caption soft">{describe(detail)}</p>
                </>
              ),
            ],
            [t("Of", "对象"), ({ name, subjectName, subjectPhone }) => name || subjectName || subjectPhone],
          ]}
        />
      </Shell>
    );
  }),
];
