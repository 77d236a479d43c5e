import pMap from "p-map";
import { scopeOf, transact, type Platform, type Scope, type Work } from "./scope";

/** Acts on whatever has come due, and says how many things that was. Several processes may run it at once. */
export type Sweep = {
  name: string;
  everySeconds: number;
  /** `hurry` is the demo's clock asking not to wait for real-time delays. */
  run(platform: Platform, hurry: boolean): Promise<number>;
};

export const SWEEP_BATCH = 200;
const SWEEP_CONCURRENCY = 4;

/** Handles each row by itself, so that one failure is logged and holds up nothing else. */
export async function handleEach<Row extends { id: string }>(
  { log }: Platform,
  name: string,
  rows: Row[],
  handle: (row: Row) => Promise<unknown>,
): Promise<void> {
  const guarded = (row: Row) =>
    handle(row).catch((err: unknown) => log.error({ err, id: row.id }, `Failed to ${name}`));
  await pMap(rows, guarded, { concurrency: SWEEP_CONCURRENCY });
}

/** A sweep over a deadline column. `act` runs in its own transaction and must check again that the row is due. */
export function deadlineSweep<Row extends { id: string }>(
  name: string,
  everySeconds: number,
  findDue: (scope: Scope) => Promise<Row[]>,
  act: (work: Work, row: Row) => Promise<unknown>,
): Sweep {
  async function run(platform: Platform) {
    const tried = new Set<string>();
    for (;;) {
      const due = (await findDue(scopeOf(platform))).filter(({ id }) => !tried.has(id));
      if (due.length === 0) return tried.size;
      for (const { id } of due) tried.add(id);
      await handleEach(platform, name, due, (row) => transact(platform, (work) => act(work, row)));
    }
  }
  return { name, everySeconds, run };
}

/** A sweep that only tidies up, so nothing waits on it. */
export function chore(name: string, everySeconds: number, tidy: (scope: Scope) => Promise<unknown>): Sweep {
  return { name, everySeconds, run: (platform) => tidy(scopeOf(platform)).then(() => 0) };
}

const MAX_PASSES = 5;

/** Runs each sweep on its interval, never two runs of one sweep at once in this process. */
export class Sweeper {
  private readonly latest = new Map<Sweep, Promise<number>>();
  private readonly waiting = new Set<Sweep>();
  private timers: NodeJS.Timeout[] = [];
  private platform?: Platform;

  constructor(private readonly sweeps: Sweep[]) {}

  start(platform: Platform): void {
    this.platform = platform;
    this.timers = this.sweeps.map((sweep) => setInterval(() => this.wake(sweep), sweep.everySeconds * 1000));
    for (const sweep of this.sweeps) this.wake(sweep);
  }

  wake(sweep: Sweep): void {
    if (!this.waiting.has(sweep)) void this.enqueue(sweep, false);
  }

  /** Runs everything that is due, and whatever that makes due. */
  async runDue(): Promise<void> {
    for (let pass = 0; pass < MAX_PASSES; pass++) {
      let handled = 0;
      for (const sweep of this.sweeps) handled += await this.enqueue(sweep, pass === 0);
      if (handled === 0 && pass > 0) return;
    }
  }

  async stop(): Promise<void> {
    this.platform = undefined;
    for (const timer of this.timers) clearInterval(timer);
    await Promise.all(this.latest.values());
  }

  private enqueue(sweep: Sweep, hurry: boolean): Promise<number> {
    this.waiting.add(sweep);
    const run = (this.latest.get(sweep) ?? Promise.resolve()).then(async () => {
      this.waiting.delete(sweep);
      const { platform } = this;
      if (!platform) return 0;
      return sweep.run(platform, hurry).catch((err: unknown) => {
        platform.log.error({ err }, `Failed to ${sweep.name}`);
        return 0;
      });
    });
    this.latest.set(sweep, run);
    return run;
  }
}
