import pg from "pg";
import utils from "pg/lib/utils.js";
import type { QueryOutcome } from "./connection";

declare module "pg" {
  interface Result {
    addFields(fields: pg.FieldDef[]): void;
    parseRow(values: (string | null)[]): unknown;
  }
}

/** What one connection knows of a statement that it has prepared. */
type Prepared = { name: string; columns: pg.Result };
export type PreparedStatements = Map<string, Prepared>;

const MAX_PREPARED_STATEMENTS = 1000;

/**
 * Statements that go to PostgreSQL in one packet and are answered in one. They run in order, and stop at the first
 * that fails. Each is planned and described only the first time that its connection sees it.
 */
export class Batch implements pg.Submittable {
  readonly statements: (QueryOutcome & { text: string; values: (string | Buffer | null)[] })[] = [];
  readonly answered: Promise<void>;
  private readonly columns: pg.Result[] = [];
  private completed = 0;
  handleReadyForQuery!: () => void;
  handleError!: (error: unknown) => void;

  constructor(private readonly known: PreparedStatements) {
    this.answered = new Promise((resolve, reject) => {
      this.handleReadyForQuery = resolve;
      this.handleError = reject;
    });
  }

  /** Gives the statement's outcome, which is filled in once the batch is answered. */
  add(text: string, values: readonly unknown[]): QueryOutcome {
    const statement = {
      text,
      values: values.map((value) => utils.prepareValue(value)),
      command: "",
      rowCount: 0,
      rows: [],
    };
    this.statements.push(statement);
    return statement;
  }

  submit(wire: pg.Connection): void {
    wire.stream.cork();
    for (const { text, values } of this.statements) {
      const { name, columns } = this.known.get(text) ?? this.prepare(wire, text);
      this.columns.push(columns);
      wire.bind({ statement: name, values }, true);
      wire.execute(null, true);
    }
    wire.sync();
    wire.stream.uncork();
  }

  private prepare(wire: pg.Connection, text: string): Prepared {
    // A statement with no name is replaced by the next.
    const name = this.known.size < MAX_PREPARED_STATEMENTS ? `s${this.known.size}` : "";
    const prepared = { name, columns: new pg.Result("", pg.types) };
    if (name) this.known.set(text, prepared);
    wire.parse({ name, text, types: [] }, true);
    wire.describe({ type: "S", name }, true);
    return prepared;
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.columns[this.completed]?.addFields(fields);
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    this.statements[this.completed]?.rows.push(this.columns[this.completed]?.parseRow(fields));
  }

  /** The tag is the command, then any counts: "INSERT 0 3". */
  handleCommandComplete({ text }: { text: string }): void {
    const statement = this.statements[this.completed++];
    const [command = "", ...counts] = text.split(" ");
    if (statement) Object.assign(statement, { command, rowCount: Number(counts.at(-1)) || 0 });
  }
}
