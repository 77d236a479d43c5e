import { api } from "@nightlife/contract";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Button } from "../components/ui";
import { answer, goOffline, NO_CONNECTION, renderSignedIn, testUser } from "../testing";
import { useWrite } from "./useWrite";

function Rename() {
  const { send, status } = useWrite(api.updateMe);
  return <Button label={status} onPress={() => send({ body: { nickname: "Renamed" } })} />;
}

test("a retry after a lost answer repeats its key, and the next write has a new one", async () => {
  const update = answer(api.updateMe, testUser()).mockReturnValueOnce(NO_CONNECTION);
  await renderSignedIn(<Rename />);
  for (const status of ["idle", "error", "success"]) fireEvent.press(await screen.findByText(status));
  await waitFor(() => expect(update).toHaveBeenCalledTimes(3));

  const [lost, retried, next] = update.mock.calls.map(([{ headers }]) => headers["idempotency-key"]);
  expect(lost).toMatch(/^[\da-f-]{36}$/);
  expect(retried).toBe(lost);
  expect(next).not.toBe(lost);
});

test("offline, a write fails at once and says why", async () => {
  const update = answer(api.updateMe, testUser());
  await renderSignedIn(<Rename />);
  goOffline();
  fireEvent.press(screen.getByText("idle"));
  expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
  expect(update).not.toHaveBeenCalled();
});
