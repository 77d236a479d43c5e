import { api } from "@nightlife/contract";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { addEventListener, getInitialURL } from "expo-linking";
import { BackHandler, Platform } from "react-native";
import { ScreenStackHeaderRightView } from "react-native-screens";
import { SERVER_URL } from "./constants/environment";
import { go, navigationRoot } from "./navigation/go";
import { pathOfState } from "./navigation/links";
import { NightlifeApp } from "./NightlifeApp";
import { acceptGrant, call, signOut } from "./services";
import { answer, refuse, testUser } from "./testing";

// The shell is under test, so every page is an empty one and nothing runs beside it.
jest.mock("./navigation/registry", () => ({
  pageEntries: Object.fromEntries(
    jest
      .requireActual("./navigation/links")
      .PAGE_NAMES.map((name) => [name, { title: "appName", load: async () => () => null }]),
  ),
  companions: [],
  useMessagesBadge: () => 0,
}));

const openLink = (url) => act(() => addEventListener.mock.lastCall[1]({ url }));
const expectPath = (path) =>
  waitFor(() => expect(navigationRoot.isReady() && pathOfState(navigationRoot.getRootState())).toBe(path));

test("an invite link survives sign-in and profile setup, and every linked page has a way back", async () => {
  const grant = { accessToken: "a", refreshToken: "r", user: testUser({ nickname: "", needsSetup: true }) };
  answer(api.requestCode, { phone: "+8613900000001", expiresInSeconds: 300 });
  answer(api.verifyCode, ({ body }) => (body.code === "123456" ? grant : refuse("code_wrong")));
  answer(api.updateMe, testUser());
  render(<NightlifeApp />);

  fireEvent.changeText(await screen.findByLabelText("Phone number"), "13900000001");
  openLink(`${SERVER_URL}/i/CODE`);
  const onBackButton = jest.spyOn(BackHandler, "addEventListener");
  fireEvent.press(screen.getByText("Get a code"));
  if (Platform.OS === "android") {
    await screen.findAllByLabelText("Sign-in code");
    act(() => expect(onBackButton.mock.lastCall[1]()).toBe(true));
    fireEvent.press(screen.getByText("Get a code"));
  }
  fireEvent.changeText((await screen.findAllByLabelText("Sign-in code"))[0], "１２３ ４５６");
  fireEvent.changeText(await screen.findByLabelText("Nickname"), "Test Guest");
  fireEvent.press(screen.getByRole("checkbox"));
  fireEvent.press(screen.getByText("Continue"));

  await expectPath("/i/CODE");
  act(go.back);
  await expectPath("/");

  openLink("nightlife://events/one/map?pick=seats");
  await expectPath("/events/one/map?pick=seats");
  act(go.back);
  await expectPath("/events");

  act(() => go.open({ screen: "bill", id: "two" }));
  await expectPath("/outings/two/bill");
  act(() => go.to("Result", { orderId: "three" }));
  openLink("nightlife://result/three");
  await expectPath("/result/three");
  act(go.back);
  await expectPath("/outings/two/bill");

  act(() => go.to("Me"));
  await expectPath("/me");
  expect(screen.UNSAFE_queryAllByType(ScreenStackHeaderRightView)).toHaveLength(0);
});

test("a link that starts the app anew outlasts a sign-in that has run out, but not signing out", async () => {
  const signIn = () => act(() => acceptGrant({ accessToken: "a", refreshToken: "r", user: testUser() }));
  await signIn();
  getInitialURL.mockResolvedValueOnce(`${SERVER_URL}/i/SECOND`);
  render(<NightlifeApp />);
  await expectPath("/i/SECOND");

  for (const route of [api.getMe, api.refreshTokens]) answer(route, refuse("unauthenticated"));
  await act(() => call(api.getMe).catch(() => {}));
  await screen.findByLabelText("Phone number");
  await signIn();
  await expectPath("/i/SECOND");

  await act(signOut);
  await signIn();
  await expectPath("/");
});
