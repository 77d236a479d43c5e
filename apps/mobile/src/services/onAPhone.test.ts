import { api } from "@nightlife/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { dehydrate } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { queryClient, serverNow, setCached, socket } from ".";
import { testUser } from "../testing";
import { cachePersistence } from "./api/cache";
import { noteServerTime } from "./api/serverClock";
import { dateFormats } from "./i18n/dateFormats";
import { holdSocketOpen } from "./realtime/socket";

const HOUR_MS = 3_600_000;

test("the socket connects anew after the background, but not after a system dialog", () => {
  const release = holdSocketOpen();
  const connect = jest.spyOn(socket, "connect");
  const pass = (...states) => states.forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
  pass("inactive", "active");
  expect(connect).not.toHaveBeenCalled();
  pass("inactive", "background", "inactive", "active");
  expect(connect).toHaveBeenCalledTimes(1);
  release();
});

test("a restart with no signal still knows the server's time", async () => {
  noteServerTime(new Date(Date.now() + HOUR_MS).toISOString());
  jest.doMock("@react-native-async-storage/async-storage", () => AsyncStorage);
  let restarted;
  jest.isolateModules(() => (restarted = jest.requireActual("./api/serverClock")));
  await waitFor(() => expect((restarted.serverNow() - Date.now()) / HOUR_MS).toBeCloseTo(1));
  expect(serverNow).not.toBe(restarted.serverNow);
});

test("the cache is written for a stored answer, and not for one that stays in memory", async () => {
  const { persister, dehydrateOptions } = cachePersistence;
  const writes = async () => {
    AsyncStorage.setItem.mockClear();
    await persister.persistClient({ buster: "", timestamp: 1, clientState: dehydrate(queryClient, dehydrateOptions) });
    return AsyncStorage.setItem.mock.calls.length;
  };
  setCached(api.getMe, {}, testUser());
  expect(await writes()).toBe(1);
  await queryClient.fetchQuery({ queryKey: ["map"], queryFn: () => "seats", meta: { inMemoryOnly: true } });
  expect(await writes()).toBe(0);
  setCached(api.getMe, {}, testUser({ nickname: "Renamed" }));
  expect(await writes()).toBe(1);
  expect((await persister.restoreClient()).clientState.queries[0].state.data.nickname).toBe("Renamed");
});

test("times in the phone's own zone don't depend on Intl, which may refuse that zone's name", () => {
  const refusing = jest.spyOn(Intl, "DateTimeFormat").mockImplementation(() => {
    throw new RangeError("Incorrect timeZone information provided");
  });
  expect(dateFormats("en").dayAndTime(new Date(2027, 0, 9, 22, 5))).toBe("Sat 9 Jan, 22:05");
  refusing.mockRestore();
});
