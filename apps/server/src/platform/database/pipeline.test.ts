import { expect, test } from "vitest";
import { testServer } from "../../testing/testServer";
import { transact } from "../scope";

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
