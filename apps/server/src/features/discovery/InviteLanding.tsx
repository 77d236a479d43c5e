/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatYuan, phrase, type Language } from "@nightlife/contract";
import { Document } from "../../platform/http/page";
import type { ServedEvent } from "../events/summaries";
import type { OutingRecord } from "../outings/summaries";
import { inviteWords } from "./inviteWords";

const STYLE = `
.poster{width:100%;aspect-ratio:4/3;object-fit:cover;border-radius:10px;background:var(--fill)}
.facts{display:flex;justify-content:space-between;flex-wrap:wrap;gap:8px;border-top:1px solid var(--line);margin-top:12px;padding-top:12px}
.centred{text-align:center}.lone{padding-top:20vh}
`;

const Head = () => (
  <>
    <meta name="robots" content="noindex" />
    <style dangerouslySetInnerHTML={{ __html: STYLE }} />
  </>
);

const startOf = ({ startsAt, venue }: ServedEvent, language: Language) =>
  new Intl.DateTimeFormat(language === "zh" ? "zh-CN" : "en-GB", {
    timeZone: venue.timeZone,
    weekday: "short",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
  }).format(startsAt);

type InviteLandingProps = { outing: OutingRecord; event: ServedEvent; origin: string; language: Language };

/** Links get forwarded and previewed by strangers' servers, so it names nobody and leaves out the note. */
export function InviteLanding({ outing, event, origin, language }: InviteLandingProps) {
  const { title, inviteCode, seatsLeft, shareFen, state } = outing;
  const path = `/i/${inviteCode}`;
  const start = startOf(event, language);
  const room = state === "live" ? "started" : seatsLeft > 0 ? "seatsLeft" : "full";
  const head = (
    <>
      <Head />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Nightlife" />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={`${event.title} · ${start} · ${event.venue.name}`} />
      <meta property="og:url" content={origin + path} />
      {event.posterUrl && <meta property="og:image" content={new URL(event.posterUrl, origin).href} />}
    </>
  );
  return (
    <Document title={title} language={language} head={head}>
      <main class="narrow stack">
        {event.posterUrl && <img class="poster" src={event.posterUrl} alt="" />}
        <div>
          <p class="soft">{inviteWords.invited[language]}</p>
          <h1>{title}</h1>
        </div>
        <div class="card">
          <h2>{event.title}</h2>
          <p>{start}</p>
          <p class="soft">
            {event.venue.name} · {event.venue.city}
          </p>
          <p class="facts">
            <span>{phrase(inviteWords[room], language, { seats: seatsLeft })}</span>
            <b>{phrase(inviteWords[shareFen > 0 ? "share" : "free"], language, { amount: formatYuan(shareFen) })}</b>
          </p>
        </div>
        <a class="button filled" href={`/app${path}`}>
          {inviteWords.openWeb[language]}
        </a>
        <a class="button" href={`nightlife:/${path}`}>
          {inviteWords.openApp[language]}
        </a>
        <p class="soft caption centred">{inviteWords.noInstall[language]}</p>
      </main>
    </Document>
  );
}

type ClosedInviteProps = { reason: "unknown" | "over"; language: Language };

export function ClosedInvite({ reason, language }: ClosedInviteProps) {
  const title = inviteWords[reason][language];
  return (
    <Document title={title} language={language} head={<Head />}>
      <main class="narrow stack centred lone">
        <h1>{title}</h1>
        <p class="soft">{inviteWords[`${reason}Hint`][language]}</p>
        <a class="button filled" href="/app/outings">
          {inviteWords.browse[language]}
        </a>
      </main>
    </Document>
  );
}
