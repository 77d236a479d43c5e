/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from "preact";
import { useVisit } from "./Form";
import { samePage } from "./route";
import { shownTime } from "./typed";
import { termOf, toneOf } from "./terms";

export function Card({ title, children }: { title: string; children: ComponentChildren }) {
  return (
    <section class="card stack">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Badge({ of }: { of: string }) {
  return <span class={`badge ${toneOf(of)}`}>{termOf(of, useVisit().t)}</span>;
}

export function When({ at, zone }: { at: Date; zone: string }) {
  return <time dateTime={at.toISOString()}>{shownTime(at, zone)}</time>;
}

/** A deleted account has no name and no page, and only admins can open the others'. */
export function PersonLink({ id, nickname }: { id: string; nickname: string }) {
  const isAdmin = useVisit().viewer.role === "admin";
  return isAdmin && nickname ? <a href={`/console/people/${id}`}>{nickname}</a> : <>{nickname || "—"}</>;
}

export function More({ cursor, label }: { cursor?: string | null; label?: string }) {
  const visit = useVisit();
  if (!cursor) return null;
  return (
    <p>
      <a class="button" href={samePage(visit, { cursor })}>
        {label ?? visit.t("More", "更多")}
      </a>
    </p>
  );
}

export type Column<Row> = [title: string, cell: (row: Row) => ComponentChildren, align?: "figure"];
type ListProps<Row> = { items: Row[]; nextCursor?: string | null; columns: Column<Row>[]; empty?: string };

export function List<Row>({ items, nextCursor, columns, empty }: ListProps<Row>) {
  if (items.length === 0) return <p class="soft">{empty}</p>;
  return (
    <>
      <div class="scroll" tabIndex={0}>
        <table class={columns.length > 2 ? "stacked" : undefined}>
          <thead>
            <tr>
              {columns.map(([title, , align]) => (
                <th key={title} class={align}>
                  {title}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {items.map((row, index) => (
              <tr key={index}>
                {columns.map(([title, cell, align]) => (
                  <td key={title} class={align} data-title={title}>
                    <div>{cell(row)}</div>
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      <More cursor={nextCursor} />
    </>
  );
}
