import { api, floorPlanFor } from "@nightlife/contract";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { AccessibilityInfo } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { navigationRoot } from "../../../navigation/go";
import { noteServerTime } from "../../../services/api/serverClock";
import { announce, answer, renderSignedIn } from "../../../testing";
import { CheckoutPage } from "../../checkout/screens/CheckoutPage";
import { ResultPage } from "../../checkout/screens/ResultPage";
import { useAwaitedOrder } from "../../checkout/services/awaitedOrder";
import { VenueMapPage } from "./VenueMapPage";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: "dismiss" })) }));

const idOf = (number) => `00000000-0000-4000-8000-00000000010${number}`;
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
const [eventId, tableId, bookingId, orderId] = [1, 2, 3, 4].map(idOf);

const venue = { name: "Test Club", timeZone: "Asia/Shanghai" };
const event = { id: eventId, title: "Test Night", status: "onSale", venue, posterUrl: "", tiers: [] };
Object.assign(event, { startsAt: inMinutes(3000), endsAt: inMinutes(3300) });
const table = { id: tableId, label: "A1", capacity: 4, minSpendFen: 300_000, depositFen: 100_000, state: "free" };
const lines = [{ label: "A1", qty: 1, unitFen: 100_000 }];
const priced = { kind: "deposit", lines, discountFen: 0, amountFen: 100_000, event, outingId: idOf(5) };

const Stack = createNativeStackNavigator();
const PAGES = { VenueMap: VenueMapPage, Checkout: CheckoutPage, Result: ResultPage };

async function openMap({ screenReader }) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(screenReader);
  answer(api.getEvent, event);
  const layoutJson = floorPlanFor(null, ["A1"], []);
  answer(api.getMap, { layoutJson, tables: [table], seats: [], cutOffAt: inMinutes(1000), wish: null });
  await renderSignedIn(
    <GestureHandlerRootView>
      <NavigationContainer ref={navigationRoot}>
        <Stack.Navigator>
          {Object.entries(PAGES).map(([name, Page]) => (
            <Stack.Screen key={name} name={name} initialParams={{ eventId }}>
              {({ route }) => <Page {...route.params} />}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
}

afterEach(() => act(() => noteServerTime(inMinutes(0))));

test("the plan follows announcements, and frees a hold by the server's clock with no word from it", async () => {
  await openMap({ screenReader: false });
  fireEvent(await screen.findByTestId("plan"), "layout", { nativeEvent: { layout: { width: 390, height: 500 } } });
  const hidden = { includeHiddenElements: true };
  const saying = (text) => within(screen.getByTestId("place A1", hidden)).findByText(text, hidden);
  await saying("4");

  announce("seat:state", { eventId, kind: "table", id: tableId, state: "held", heldUntil: inMinutes(10) });
  await saying("Held");
  act(() => noteServerTime(inMinutes(10)));
  await saying("4");
  expect(screen.getByText("1 table free")).toBeOnTheScreen();
});

test("a screen reader gets the list; paying opens the provider, and only the server ends the wait", async () => {
  const heldUntil = inMinutes(10);
  const purchase = { kind: "deposit", bookingId };
  const order = { ...priced, id: orderId, purchase, refunds: [], createdAt: inMinutes(0), expiresAt: heldUntil };
  const pending = { ...order, state: "pending", payUrl: "https://pay.example/1" };
  answer(api.holdTable, { bookingId, outingId: priced.outingId, heldUntil });
  answer(api.quoteOrder, { ...priced, heldUntil, cutOffAt: inMinutes(1000), pendingOrderId: null });
  answer(api.listMyCoupons, { items: [], nextCursor: null });
  const placed = answer(api.placeOrder, pending);
  const read = answer(api.getOrder, pending);

  await openMap({ screenReader: true });
  fireEvent.press(await screen.findByText("Table A1"));
  fireEvent.press(screen.getByText("Hold this table"));
  fireEvent.press(await screen.findByText("Pay ¥1,000"));

  await waitFor(() => expect(read).toHaveBeenCalled());
  expect(placed.mock.calls[0][0].body).toEqual({
    ...purchase,
    couponId: null,
    returnTo: "app",
    expectedAmountFen: 100_000,
  });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(pending.payUrl, "nightlife://result", expect.anything());
  expect(screen.getByText("Confirming your payment")).toBeOnTheScreen();
  expect(useAwaitedOrder.getState().orderId).toBe(orderId);
  expect(navigationRoot.getRootState().routes.map(({ name }) => name)).toEqual(["VenueMap", "Result"]);

  answer(api.getOrder, { ...order, state: "paid", fulfilled: true, payUrl: null });
  announce("order:changed", { orderId, state: "paid" });
  await screen.findByText("Table A1 is yours");
  expect(useAwaitedOrder.getState().orderId).toBeNull();
});
