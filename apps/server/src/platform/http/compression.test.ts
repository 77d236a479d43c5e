import { api, pathOf } from "@nightlife/contract";
import { expect, test } from "vitest";
import { testServer } from "../../testing/testServer";

const world = await testServer();

test("a long answer is compressed for a caller who takes that, and reads the same", async () => {
  const seats = Array.from({ length: 500 }, (_, index) => `座${index}`);
  const { id } = await world.event({ tiers: [{ name: "Stalls", priceFen: 100, quota: 500, seats }] });
  const read = (encoding) =>
    fetch(world.url + pathOf(api.getMap, { id }), {
      headers: { authorization: `Bearer ${world.admin.token}`, "accept-encoding": encoding },
    });

  const [packed, plain] = [await read("gzip"), await read("identity")];
  expect([packed, plain].map(({ headers }) => headers.get("content-encoding"))).toEqual(["gzip", null]);
  const map = await packed.json();
  expect(map.seats.map(({ label }) => label)).toEqual(seats);
  expect(await plain.json()).toEqual(map);
});
