/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_TIME_ZONE, type ReportKind } from "@nightlife/contract";
import { dismissReport, listReports, removeReported } from "../../moderation/reports";
import { Form } from "../kit/Form";
import { Badge, More, PersonLink, When } from "../kit/parts";
import { pageWanted } from "../kit/reach";
import { change, page } from "../kit/route";
import { Shell } from "../kit/Shell";
import { noFields } from "../kit/typed";

const REMEDIES: Record<ReportKind, [en: string, zh: string]> = {
  post: ["Remove the post", "移除动态"],
  message: ["Remove the message", "移除消息"],
  outing: ["Hide the outing and its words", "隐藏组局及其文字"],
  person: ["Suspend the account", "停用账号"],
};

const reports = page("/reports", "admin", async (visit) => {
  const { t } = visit;
  const { items, nextCursor } = await listReports(visit.scope, pageWanted(visit));
  return (
    <Shell title={t("Reports", "举报")}>
      {items.length === 0 && <p class="soft">{t("No reports are waiting.", "没有待处理的举报。")}</p>}
      {items.map(({ id, kind, reason, author, reporter, text, note, imageUrls, createdAt }) => (
        <section key={id} class="card stack">
          <div class="row">
            <PersonLink {...author} />
            <Badge of={kind} />
            <Badge of={reason} />
          </div>
          {text && <p class="bubble">{text}</p>}
          {imageUrls.length > 0 && (
            <div class="row">
              {imageUrls.map((url) => (
                <img key={url} class="picture" src={url} alt={t("Reported picture", "被举报的图片")} />
              ))}
            </div>
          )}
          <p class="caption soft">
            {t("Reported by ", "举报人：")}
            <PersonLink {...reporter} /> · <When at={createdAt} zone={DEFAULT_TIME_ZONE} />
          </p>
          {note && <p>“{note}”</p>}
          <div class="row">
            <Form action={`/console/reports/${id}/remove`} submit={t(...REMEDIES[kind])} tone="danger" />
            <Form action={`/console/reports/${id}/dismiss`} submit={t("Dismiss", "驳回")} tone="plain" />
          </div>
        </section>
      ))}
      <More cursor={nextCursor} />
    </Shell>
  );
});

export const reportPages = [
  reports,
  change(reports, ":id/remove", "admin", noFields, (work, _form, { viewer, id }) => removeReported(work, viewer, id)),
  change(reports, ":id/dismiss", "admin", noFields, (work, _form, { viewer, id }) => dismissReport(work, viewer, id)),
];
