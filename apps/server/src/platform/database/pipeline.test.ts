import { sql } from "kysely";
import { expect, test } from "vitest";
import { testServer } from "../../testing/testServer";
import { afterCommitWith, transact } from "../scope";
import { prepared } from "./prepared";

const { platform } = await testServer();
const store = (db, name) => db.insertInto("settings").values({ name, value: "" }).execute();
const stored = (name) => platform.db.selectFrom("settings").select("name").where("name", "=", name).execute();

test("a write that isn't waited for is seen by the next statement", async () => {
  const seen = await transact(platform, async ({ db }) => {
    await store(db, "first");
    return db.selectFrom("settings").select("name").where("name", "=", "first").execute();
  });
  expect(seen).toEqual([{ name: "first" }]);
});

test("when the last write fails, the commit throws its error, undoes the rest and announces nothing", async () => {
  let announced = false;
  const failing = transact(platform, async ({ db, afterCommit }) => {
    afterCommit(() => (announced = true));
    await store(db, "twice");
    await store(db, "twice");
  });
  await expect(failing).rejects.toMatchObject({ code: "23505" });
  expect([announced, await stored("twice")]).toEqual([false, []]);
});

test("a failure that is swallowed, or whose answer nobody waited for, still fails the transaction", async () => {
  const twice = (db) => db.insertInto("settings").values({ name: "first", value: "" }).returning("name").execute();
  for (const fail of [
    (work) => twice(work.db).catch(() => []),
    (work) => afterCommitWith(work, twice(work.db), () => 0),
  ]) {
    const failing = transact(platform, async (work) => {
      await store(work.db, "lost");
      await fail(work);
    });
    await expect(failing).rejects.toThrow();
    expect(await stored("lost")).toEqual([]);
  }
});

test("statements that are asked together each get their own rows, and none runs after the transaction", async () => {
  const echo = prepared((_scope, { word }) => sql`select ${word}::text as said_once`);
  let ended;
  const answers = await transact(platform, (work) => {
    ended = work;
    return Promise.all(["a", null, "c"].map((word) => echo(work, { word })));
  });
  expect(answers).toEqual([[{ saidOnce: "a" }], [{ saidOnce: null }], [{ saidOnce: "c" }]]);
  await expect(echo(ended, { word: "late" })).rejects.toThrow("The transaction is over");
});

test("a prepared query that computes with a value fails, and never keeps the first", async () => {
  const computed = prepared((_scope, { count }) => sql`select ${count + 1}::int`);
  await expect(transact(platform, (work) => computed(work, { count: 1 }))).rejects.toThrow("can only be passed");
});
