/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Language } from "@nightlife/contract";
import type { FastifyReply } from "fastify";
import type { ComponentChildren, VNode } from "preact";
import { render } from "preact-render-to-string";

/** LOOK.md's tokens and the few shapes that every server-rendered page shares. */
const STYLE = `
:root{color-scheme:light dark;--ground:#fff;--surface:#fff;--fill:#f3f4f6;--line:#e5e7eb;--ink:#111827;--ink-soft:#5f6775;--accent:#2563eb;--on-accent:#fff;--accent-ink:#1d4ed8;--accent-tint:#dbeafe;--danger:#b91c1c;--danger-tint:#fee2e2;--success:#166534;--success-tint:#dcfce7;--warning:#92400e;--warning-tint:#fef3c7}
@media (prefers-color-scheme:dark){:root{--ground:#0b0f17;--surface:#131926;--fill:#1d2534;--line:#283244;--ink:#f3f4f6;--ink-soft:#9ca3af;--accent-ink:#93b8ff;--accent-tint:#172a52;--danger:#fca5a5;--danger-tint:#3b1518;--success:#86efac;--success-tint:#0f2e1c;--warning:#fcd34d;--warning-tint:#35270a}}
*{box-sizing:border-box}
body{margin:0;background:var(--ground);color:var(--ink);font:16px/1.4 system-ui,sans-serif;overflow-wrap:anywhere}
h1{font-size:24px;margin:0}h2{font-size:17px;margin:0}p{margin:0}a{color:var(--accent-ink)}
.narrow{max-width:440px;margin:auto;padding:24px 16px}
.stack{display:flex;flex-direction:column;gap:12px}
.card{background:var(--surface);border:1px solid var(--line);border-radius:10px;padding:12px}
.soft{color:var(--ink-soft)}.caption{font-size:13px}.amount{font-size:32px;font-weight:700}
.banner{padding:8px 12px;border-radius:8px;background:var(--warning-tint);color:var(--warning)}
.banner.danger{background:var(--danger-tint);color:var(--danger)}.banner.success{background:var(--success-tint);color:var(--success)}
.button{display:inline-flex;align-items:center;justify-content:center;min-height:48px;padding:8px 16px;border:1px solid var(--line);border-radius:8px;background:var(--surface);color:var(--ink);font:inherit;font-weight:600;text-decoration:none;cursor:pointer}
.button.filled{background:var(--accent);border-color:var(--accent);color:var(--on-accent)}.button:active{opacity:.7}
input,select,textarea{min-height:44px;padding:8px 12px;border:1px solid var(--line);border-radius:8px;background:var(--surface);color:inherit;font:inherit}
`;

type DocumentProps = { title: string; language: Language; head?: ComponentChildren; children: ComponentChildren };

export function Document({ title, language, head, children }: DocumentProps) {
  return (
    <html lang={language === "zh" ? "zh-Hans" : "en"}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="/app/favicon.ico" />
        <style dangerouslySetInnerHTML={{ __html: STYLE }} />
        {head}
      </head>
      <body>{children}</body>
    </html>
  );
}

/** JSX escapes everything put into it, so people's text stays text. */
export function sendPage(reply: FastifyReply, page: VNode): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .header("cache-control", "no-store")
    .send(`<!doctype html>${render(page)}`);
}
