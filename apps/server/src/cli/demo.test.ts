import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { api } from "@nightlife/contract";
import { expect, onTestFinished, test } from "vitest";
import { clientOf } from "../testing/client";
import { nightlife } from "../testing/commands";
import { spawnDemo } from "../testing/spawnDemo";
import { createWorld } from "../testing/world";

test("the embedded database is locked, and keeps all that was acknowledged when its server is killed", async () => {
  const data = await mkdtemp(join(tmpdir(), "nightlife-data-"));
  const first = await spawnDemo({ data });
  onTestFinished(() => first.stop().then(() => rm(data, { recursive: true })));
  const intruder = nightlife(["demo", "--data", data, "--port", "0"]).ended;

  const world = await createWorld(first.url);
  const [event, ana] = [await world.event(), await world.person("Ana")];
  const movedTo = await world.advance(3600);
  expect(await intruder).toMatchObject({
    code: 1,
    printed: expect.stringContaining("Another nightlife process is using"),
  });
  const { id } = await world.lockTable(ana, event.tables[0]);
  await first.stop("SIGKILL");

  const second = await spawnDemo({ data });
  onTestFinished(() => second.stop());
  const call = clientOf(second.url, ana.token);
  expect((await call(api.getOuting, { params: { id } })).booking.state).toBe("locked");
  expect(Date.parse((await call(api.getServerInfo)).now)).toBeGreaterThan(movedTo);
  expect((await second.stop("SIGTERM")).code).toBe(0);
  expect(await nightlife(["audit", "--data", data]).ended).toEqual({ code: 0, printed: "The books balance.\n" });
}, 180_000);
