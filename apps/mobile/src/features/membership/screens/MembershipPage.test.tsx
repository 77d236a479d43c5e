import { api } from "@nightlife/contract";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as store from "expo-iap";
import { Platform } from "react-native";
import { answer, refuse, renderSignedIn, testUser } from "../../../testing";
import { PurchaseWatcher } from "../components/PurchaseWatcher";
import { MembershipPage } from "./MembershipPage";

jest.mock("expo-iap", () => {
  const events = new (jest.requireActual("node:events"))();
  const listen = (name) => (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const offer = (offerTokenAndroid, displayPrice, phases) => ({
    offerTokenAndroid,
    displayPrice,
    pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
  });
  const productOf = (id, index) => {
    const price = `HK$${38 * (index + 1)}`;
    return jest.requireActual("react-native").Platform.OS === "ios"
      ? { id, displayPrice: price }
      : { id, displayPrice: "Free", subscriptionOffers: [offer("trial", "Free", 2), offer("base", price, 1)] };
  };
  return {
    ErrorCode: jest.requireActual("expo-iap").ErrorCode,
    events,
    initConnection: async () => true,
    restorePurchases: async () => {},
    fetchProducts: async ({ skus }) => skus.map(productOf),
    purchaseUpdatedListener: listen("purchase"),
    purchaseErrorListener: listen("failure"),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    getPendingTransactionsIOS: jest.fn(),
  };
});

const PAID = { id: "2001", productId: "membership.month", purchaseState: "purchased", purchaseToken: "token" };
const SENT = Platform.select({
  ios: { store: "apple", reference: "2001" },
  android: { store: "google", reference: "token" },
});
const ACTIVE = { plan: "month", active: true, willRenew: true, expiresAt: "2027-02-10T12:00:00Z", store: SENT.store };

function acceptPurchases() {
  return answer(api.submitPurchase, () => {
    answer(api.getSubscription, { subscription: ACTIVE });
    return { subscription: ACTIVE };
  });
}

async function open({ unfinished = [] } = {}) {
  jest.clearAllMocks();
  store.getAvailablePurchases.mockResolvedValue(unfinished);
  store.getPendingTransactionsIOS.mockResolvedValue(unfinished);
  answer(api.getServerInfo, { demo: null });
  answer(api.getSubscription, { subscription: null });
  await renderSignedIn(
    <>
      <MembershipPage />
      <PurchaseWatcher />
    </>,
  );
}

async function subscribe(event, payload) {
  store.requestPurchase.mockImplementationOnce(async () => store.events.emit(event, payload));
  const button = await screen.findByRole("button", { name: "Subscribe for HK$38 a month", disabled: false });
  await act(async () => fireEvent.press(button));
}

test("a purchase names the account, reaches the server once, and is then finished", async () => {
  const submit = acceptPurchases();
  await open();
  await subscribe("purchase", PAID);
  expect(await screen.findByText("You're a member now.")).toBeVisible();
  expect(screen.getByText("Renews on 10 Feb 2027")).toBeVisible();
  expect(store.requestPurchase.mock.calls[0][0].request).toMatchObject(
    Platform.select({
      ios: { apple: { sku: "membership.month", appAccountToken: testUser().id } },
      android: { google: { obfuscatedAccountId: testUser().id, subscriptionOffers: [{ offerToken: "base" }] } },
    }),
  );
  expect(submit.mock.calls.map(([{ body }]) => body)).toEqual([SENT]);
  expect(store.finishTransaction.mock.calls).toEqual([[{ purchase: PAID, isConsumable: false }]]);
});

test("a cancel, a refusal or a wait changes nothing, and what the server missed stays unfinished until restored", async () => {
  const submit = answer(api.submitPurchase, refuse("unavailable"));
  await open();
  await subscribe("failure", { code: "user-cancelled" });
  expect(screen.queryByText(/couldn't finish/)).toBeNull();
  await subscribe("failure", { code: "service-error" });
  await screen.findByText(/The store couldn't finish that/);
  await subscribe("purchase", { ...PAID, purchaseState: "pending" });
  await screen.findByText(/waiting for approval/);
  expect(submit).not.toHaveBeenCalled();

  await subscribe("purchase", PAID);
  await screen.findByText(refuse("unavailable").data.error.message);
  expect(store.finishTransaction).not.toHaveBeenCalled();

  acceptPurchases();
  store.getAvailablePurchases.mockResolvedValue([PAID]);
  fireEvent.press(screen.getByText("Restore purchase"));
  await screen.findByText("Your membership is restored.");
  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
});

test("a purchase left unfinished is delivered on start", async () => {
  const submit = acceptPurchases();
  await open({ unfinished: [PAID] });
  await waitFor(() => expect(store.finishTransaction).toHaveBeenCalledTimes(1));
  expect(submit.mock.calls[0][0].body).toEqual(SENT);
});
