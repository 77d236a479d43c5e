import { CompiledQuery } from "kysely";
import PgBoss from "pg-boss";
import type { Db } from "./database/tables";
import { retryDeadlocks, type Platform, type Work } from "./scope";
import { handleEach, type Sweep } from "./sweeps";

/** Outgoing work. It is queued in the transaction that causes it, runs after the commit, and is retried on failure. */
type Job<Data> = Sweep & { queue: true; enqueue(work: Work, data: Data): Promise<void> };

const JOB_BATCH = 20;

const asBossDb = (db: Db): PgBoss.Db => ({
  executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
});

export function job<Data extends object>(
  name: string,
  { retries, keepMinutes }: { retries: number; keepMinutes: number },
  perform: (platform: Platform, data: Data, jobId: string) => Promise<unknown>,
): Job<Data> {
  const self: Job<Data> = {
    name,
    queue: true,
    everySeconds: 5,
    async enqueue(work, data) {
      const retry = { retryLimit: retries, retryDelay: 2, retryBackoff: true };
      const life = { expireInSeconds: 120, retentionMinutes: keepMinutes };
      await work.platform.boss.send(name, data, { ...retry, ...life, db: asBossDb(work.db) });
      work.afterCommit(() => work.platform.sweeper.wake(self));
    },
    async run(platform, hurry) {
      const { boss } = platform;
      for (let handled = 0; ; handled += JOB_BATCH) {
        const jobs = await boss.fetch<Data>(name, { batchSize: JOB_BATCH, ignoreStartAfter: hurry && handled === 0 });
        await handleEach(platform, name, jobs, ({ id, data }) =>
          perform(platform, data, id).then(
            // Deleted rather than archived: a job can hold a phone number or a code.
            () => boss.deleteJob(name, id),
            (error: unknown) => boss.fail(name, id).then(() => Promise.reject(error)),
          ),
        );
        if (jobs.length < JOB_BATCH) return handled + jobs.length;
      }
    },
  };
  return self;
}

export function createBoss(db: Db): PgBoss {
  const keepFailed = { archiveFailedAfterSeconds: 3600, deleteAfterHours: 1 };
  return new PgBoss({ db: asBossDb(db), schedule: false, maintenanceIntervalSeconds: 60, ...keepFailed });
}

export async function startQueues({ boss, log }: Platform, sweeps: Sweep[]): Promise<void> {
  boss.on("error", (err) => log.error({ err }, "Job upkeep failed"));
  await boss.start();
  for (const { name } of sweeps.filter((sweep) => "queue" in sweep)) await retryDeadlocks(() => boss.createQueue(name));
}
