/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { createContext, type ComponentChildren } from "preact";
import { useContext } from "preact/hooks";
import { newId } from "../../../platform/ids";
import { samePage, type Refused, type Visit } from "./route";

const FORMS_DRAWN_AT_ONCE = 30;

export const VisitContext = createContext<Visit | null>(null);
const FormContext = createContext<{ action: string; refused?: Refused }>({ action: "" });

export function useVisit(): Visit {
  const visit = useContext(VisitContext);
  if (!visit) throw new Error("Console parts are rendered inside a VisitContext");
  return visit;
}

type FormProps = {
  action: string;
  submit: string;
  tone?: "filled" | "danger" | "plain";
  /** Folds the form away under this title until it is opened or refused. */
  fold?: ComponentChildren;
  /** Its name in a list of folds. In a long list it is only a link until it is opened. */
  listed?: { as: string; among: number };
  upload?: boolean;
  hidden?: Record<string, string>;
  /** Shown under the form, inside its fold. */
  after?: ComponentChildren;
  children?: ComponentChildren;
};

export function Form({ action, submit, tone = "filled", fold, listed, upload, hidden, after, children }: FormProps) {
  const visit = useVisit();
  const isOurs =
    visit.refused?.action === action &&
    Object.entries(hidden ?? {}).every(([name, value]) => visit.body[name] === value);
  const refused = isOurs ? visit.refused : undefined;
  const isChosen = listed !== undefined && listed.as === visit.query.open;
  if (listed && listed.among > FORMS_DRAWN_AT_ONCE && !isChosen && !isOurs)
    return (
      <a class="card folded" href={`${samePage(visit, { open: listed.as })}#open`}>
        {fold}
      </a>
    );
  const form = (
    <form class="stack" method="post" action={action} enctype={upload ? "multipart/form-data" : undefined}>
      {Object.entries({ _csrf: visit.csrf, _key: newId(), ...hidden }).map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      {children && (
        <div class="fields">
          <FormContext.Provider value={{ action: newId(), refused }}>{children}</FormContext.Provider>
        </div>
      )}
      <button class={`button ${tone}`}>{submit}</button>
    </form>
  );
  if (!fold) return form;
  return (
    <details class="card" id={isChosen ? "open" : undefined} open={isOurs || isChosen}>
      <summary>{fold}</summary>
      <div class="stack">
        {form}
        {after}
      </div>
    </details>
  );
}

type FieldProps = {
  name: string;
  label: string;
  value?: string | number | boolean;
  type?: "text" | "tel" | "number" | "yuan" | "date" | "time" | "datetime-local" | "file" | "lines" | "tick";
  options?: [value: string, label: string][];
  accept?: string;
  hint?: string;
};

const KEYPADS: Record<string, "numeric" | "decimal" | undefined> = { number: "numeric", yuan: "decimal" };

export function Field({ name, label, value = "", type = "text", options, accept, hint }: FieldProps) {
  const { action, refused } = useContext(FormContext);
  const sent = refused ? refused.typed[name] : value;
  const shown = typeof sent === "string" || typeof sent === "number" ? String(sent) : "";
  const cause = refused?.causes[name];
  const id = `${action}-${name}`;
  const shared = {
    id,
    name,
    autofocus: Boolean(cause),
    "aria-invalid": Boolean(cause),
    "aria-describedby": cause || hint ? `${id}-note` : undefined,
  };

  function control() {
    if (options)
      return (
        <select {...shared}>
          {options.map(([key, text]) => (
            <option key={key} value={key} selected={key === shown}>
              {text}
            </option>
          ))}
        </select>
      );
    if (type === "lines") return <textarea {...shared} rows={4} value={shown} />;
    if (type === "file") return <input {...shared} type="file" accept={accept} />;
    return <input {...shared} type={KEYPADS[type] ? "text" : type} inputMode={KEYPADS[type]} value={shown} />;
  }

  return (
    <div class={["lines", "file", "tick"].includes(type) ? "field wide" : "field"}>
      {type === "tick" ? (
        <label class="tick">
          <input {...shared} type="checkbox" checked={Boolean(sent)} />
          {label}
        </label>
      ) : (
        <>
          <label for={id}>{type === "yuan" ? `${label} (¥)` : label}</label>
          {control()}
        </>
      )}
      {(cause ?? hint) && (
        <p id={`${id}-note`} class={cause ? "caption cause" : "caption soft"}>
          {cause ?? hint}
        </p>
      )}
    </div>
  );
}
