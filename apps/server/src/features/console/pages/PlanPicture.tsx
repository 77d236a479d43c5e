/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Layout } from "@nightlife/contract";
import { EMPTY_PLAN, placesOf } from "../editing/plan";
import { useVisit } from "../kit/Form";

// With more, the picture is too small for their labels.
const LEGIBLE_SEATS = 600;

/** Shrinks a long label to its box. A Chinese character is about twice as wide as a Latin one. */
function fitted(label: string, width: number, size: number) {
  const ems = 0.65 * label.replace(/[^\x20-\u024f]/gu, "xx").length;
  return { style: { fontSize: Math.min(size, width / ems) } };
}

function Seats({ seats }: Pick<Layout, "seats">) {
  if (seats.length > LEGIBLE_SEATS)
    return <path class="place" d={seats.map(({ x, y, size }) => `M${x} ${y}h${size}v${size}h-${size}z`).join("")} />;
  return seats.map(({ label, x, y, size }) => (
    <g key={label}>
      <rect class="place" x={x} y={y} width={size} height={size} rx={6} />
      <text x={x + size / 2} y={y + size / 2} {...fitted(label, size, 10)}>
        {label}
      </text>
    </g>
  ));
}

export function PlanPicture({ plan }: { plan: Layout }) {
  const { t } = useVisit();
  return (
    <svg
      class="plan"
      role="img"
      aria-label={t("Floor plan", "平面图")}
      viewBox={`0 0 ${plan.width} ${Math.max(plan.height, EMPTY_PLAN.height)}`}
    >
      {placesOf(plan).length + plan.seats.length === 0 && (
        <text x="50%" y="50%" style={{ fontSize: 24 }}>
          {t("Nothing is placed yet", "尚未放置任何内容")}
        </text>
      )}
      {placesOf(plan).map(({ kind, label, ...box }) => (
        <g key={label}>
          <rect
            {...box}
            class={kind === "booth" || kind === "round" ? "place" : "area"}
            rx={kind === "round" ? box.width / 2 : 8}
          />
          <text x={box.x + box.width / 2} y={box.y + box.height / 2} {...fitted(label, box.width, 16)}>
            {label}
          </text>
        </g>
      ))}
      <Seats seats={plan.seats} />
    </svg>
  );
}
