import pg from "pg";
import { serialize } from "pg-protocol";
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

  submit({ stream }: pg.Connection): void {
    const messages: Buffer[] = [];
    for (const { text, values } of this.statements) {
      const { name, columns } = this.known.get(text) ?? this.prepare(text, messages);
      this.columns.push(columns);
      messages.push(serialize.bind({ statement: name, values }), serialize.execute());
    }
    stream.write(Buffer.concat([...messages, serialize.sync()]));
  }

  private prepare(text: string, messages: Buffer[]): Prepared {
    // A statement with no name is replaced by the next.
    const name = this.known.size < MAX_PREPARED_STATEMENTS ? `s${this.known.size}` : "";
    const prepared = { name, columns: new pg.Result("", pg.types) };
    if (name) this.known.set(text, prepared);
    messages.push(serialize.parse({ name, text }), serialize.describe({ type: "S", name }));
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
    const words = text.split(" ");
    if (statement) [statement.command, statement.rowCount] = [words[0] ?? "", Number(words.at(-1)) || 0];
  }
}
