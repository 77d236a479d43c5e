import { api } from "@nightlife/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { dismissAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { announce, answer, renderSignedIn } from "../../../testing";
import { useAwaitedOrder } from "../services/awaitedOrder";
import { ResultPage } from "./ResultPage";

jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(() => new Promise(() => undefined)),
  dismissAuthSession: jest.fn(),
}));

const orderId = "00000000-0000-4000-8000-000000000100";
const moment = "2027-01-08T14:00:00.000Z";
const pending = {
  ...{ id: orderId, kind: "billPayment", purchase: { kind: "billPayment" }, state: "pending", refunds: [] },
  ...{
    lines: [],
    discountFen: 0,
    amountFen: 100,
    createdAt: moment,
    expiresAt: moment,
    payUrl: "https://pay.example/1",
  },
  event: { title: "Test Night", startsAt: moment, posterUrl: "", venue: { timeZone: "Asia/Shanghai" } },
};

test("the provider's page opens once, survives a visit to another app, and gives way when the money arrives", async () => {
  answer(api.getOrder, pending);
  const { unmount } = await renderSignedIn(<ResultPage orderId={orderId} />);
  const reopen = await screen.findByText("Open the payment page");
  fireEvent.press(reopen);
  fireEvent.press(reopen);
  expect(openAuthSessionAsync.mock.calls).toEqual([
    [pending.payUrl, "nightlife://result", expect.objectContaining({ showInRecents: true })],
  ]);

  unmount();
  expect(useAwaitedOrder.getState().orderId).toBe(orderId);

  await renderSignedIn(<ResultPage orderId={orderId} />);
  await screen.findByText("Confirming your payment");
  answer(api.getOrder, { ...pending, state: "paid", fulfilled: true });
  announce("order:changed", { orderId, state: "paid" });
  await screen.findByText("Paid, thank you");
  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
