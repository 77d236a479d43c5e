import { api } from "@nightlife/contract";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { go } from "../../navigation/go";
import { signOut, socket } from "../../services";
import { announce, answer, renderSignedIn } from "../../testing";
import { PushHost } from "./components/PushHost";
import { askAfterFirstBooking } from "./services/push.service";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "device-token" }),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock("../../navigation/go", () => ({ go: { open: jest.fn() }, navigationRoot: { getCurrentRoute: jest.fn() } }));

const opens = { screen: "thread", id: "00000000-0000-4000-8000-000000000009" };

/** As each platform hands over a remote notification. */
const notification = {
  request: {
    content: { title: "Mia", body: "Your table is ready", data: Platform.OS === "android" ? opens : undefined },
    trigger: Platform.OS === "ios" ? { type: "push", payload: { aps: {}, ...opens } } : { type: "push" },
  },
};

function whenAsked(granted) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });
    return { granted };
  });
}

const haveOrders = (...items) => answer(api.listMyOrders, { items, nextCursor: null });

/** Waits for the checks already under way, and starts none that could ask. */
async function settle() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  haveOrders();
  await act(askAfterFirstBooking);
}

async function pay(kind) {
  haveOrders({ kind, state: "paid" }, { kind: "deposit", state: "pending" });
  announce("order:changed", { orderId: "order", state: "paid" });
  await settle();
}

beforeEach(() => jest.clearAllMocks());

test.each(["deposit", "share"])("permission is asked after a paid %s, and not for a ticket", async (kind) => {
  whenAsked(true);
  const registered = answer(api.registerDevice, { ok: true });
  await renderSignedIn(<PushHost />);
  await pay("ticket");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await pay(kind);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(registered.mock.lastCall[0].body).toEqual({ platform: Platform.OS, token: "device-token" });
});

test("a booking paid while the app was away counts, and a refusal is not asked about again", async () => {
  whenAsked(false);
  const registered = answer(api.registerDevice, { ok: true });
  haveOrders({ kind: "deposit", state: "paid" });
  await renderSignedIn(<PushHost />);
  act(() => void socket.emit("connect"));
  await settle();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  await pay("share");
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(registered).not.toHaveBeenCalled();
});

test("a tap opens its screen, from a cold start too", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  await renderSignedIn(<PushHost />);
  expect(go.open.mock.calls).toEqual([[opens]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification }));
  expect(go.open.mock.calls).toEqual([[opens], [opens]]);
});

test("one that arrives while the app is open waits to be tapped", async () => {
  await renderSignedIn(<PushHost />);
  act(() => Notifications.addNotificationReceivedListener.mock.lastCall[0](notification));
  expect(go.open).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText("Your table is ready"));
  expect(go.open).toHaveBeenCalledWith(opens);
});

test("signing out gives up the phone's token", async () => {
  const { unmount } = await renderSignedIn(<PushHost />);
  unmount();
  await act(signOut);
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});
