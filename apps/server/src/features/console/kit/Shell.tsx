/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from "preact";
import { Document } from "../../../platform/http/page";
import { Form, useVisit } from "./Form";
import { samePage } from "./route";
import { CONSOLE_STYLE } from "./style";

export type Link = [href: string, label: string];

function LanguageLink() {
  const visit = useVisit();
  return <a href={samePage(visit, { lang: visit.t("zh", "en") })}>{visit.t("中文", "English")}</a>;
}

function Sections() {
  const { t, viewer, path } = useVisit();
  const forAdmins: Link[] = [
    ["people", t("People", "用户")],
    ["support", t("Support", "客服")],
    ["reports", t("Reports", "举报")],
  ];
  const links: Link[] = [
    ["events", t("Events", "活动")],
    ["venues", t("Venues", "场地")],
    ["money", t("Money", "财务")],
    ...(viewer.role === "admin" ? forAdmins : []),
    ["log", t("Log", "操作日志")],
  ];
  return (
    <nav class="side" aria-label={t("Sections", "栏目")}>
      <strong>{t("Nightlife console", "Nightlife 控制台")}</strong>
      <div class="sections">
        {links.map(([name, label]) => (
          <a
            key={name}
            href={`/console/${name}`}
            aria-current={path.startsWith(`/console/${name}`) ? "true" : undefined}
          >
            {label}
          </a>
        ))}
      </div>
      <LanguageLink />
      <Form action="/console/sign-in/end" submit={t("Sign out", "退出登录")} tone="plain" />
    </nav>
  );
}

type ShellProps = { title: string; about?: ComponentChildren; tabs?: Link[]; children?: ComponentChildren };

export function Shell({ title, about, tabs, children }: ShellProps) {
  const { t, language, signedIn, path, query, refused } = useVisit();
  const current = tabs?.findLast(([href]) => path.startsWith(href));
  const main = (
    <main class={signedIn ? "stack" : "stack narrow"}>
      <header>
        <h1>{title}</h1>
        {about && <p class="soft">{about}</p>}
      </header>
      {tabs && (
        <nav class="tabs" aria-label={title}>
          {tabs.map((tab) => (
            <a key={tab[0]} href={tab[0]} aria-current={tab === current ? "page" : undefined}>
              {tab[1]}
            </a>
          ))}
        </nav>
      )}
      {query.saved && (
        <p class="banner success" role="status">
          {t("Saved.", "已保存。")}
        </p>
      )}
      {refused && (
        <p class="banner danger" role="alert">
          {t("That didn't go through. ", "操作未完成。")}
          {refused.areMarked
            ? t("Check the marked fields.", "请检查标出的项目。")
            : Object.values(refused.causes).at(-1)}
        </p>
      )}
      {children}
      {!signedIn && <LanguageLink />}
    </main>
  );
  return (
    <Document
      title={`${title} · Nightlife`}
      language={language}
      head={<style dangerouslySetInnerHTML={{ __html: CONSOLE_STYLE }} />}
    >
      {signedIn ? (
        <div class="shell">
          <Sections />
          {main}
        </div>
      ) : (
        main
      )}
    </Document>
  );
}
