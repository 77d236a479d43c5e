import { api } from "@nightlife/contract";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { QueryFrame } from "../../components/feedback";
import { Text } from "../../components/ui";
import { useRead } from "../../hooks";
import { answer, renderSignedIn, testUser } from "../../testing";
import { transport } from "./transport";

function Nickname() {
  return <QueryFrame query={useRead(api.getMe)}>{(me) => <Text>{me.nickname}</Text>}</QueryFrame>;
}

test("a slow call shows a skeleton, is given 15 s, and then offers retry", async () => {
  let timeOut;
  const sent = jest.fn((request) => request);
  transport.interceptors.request.use(sent);
  answer(api.getMe, () => new Promise((_, reject) => (timeOut = () => reject(new AxiosError("", "ECONNABORTED")))));
  await renderSignedIn(<Nickname />);
  await waitFor(() => expect(timeOut).toBeDefined());
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(sent.mock.calls[0][0].timeout).toBe(15_000);

  await act(async () => timeOut());
  expect(await screen.findByText(/took too long/)).toBeVisible();
  answer(api.getMe, testUser());
  fireEvent.press(screen.getByText("Try again"));
  expect(await screen.findByText("Test Guest")).toBeVisible();
});
