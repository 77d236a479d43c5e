import { api } from "@nightlife/contract";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { answer, renderSignedIn, testUser } from "../../../testing";
import { rowsOf } from "../services/rows";
import { ThreadPage } from "./ThreadPage";

const [me, mia] = [testUser(), testUser({ id: "mia", nickname: "Mia" })];
const at = (minute) => new Date(2027, 0, 9, 22, minute).toISOString();
const thread = {
  id: "t1",
  kind: "manager",
  readSeq: 9,
  othersReadSeq: 4,
  outingId: "o1",
  outing: { title: "Saturday", night: "2027-01-09", partySize: 4 },
  table: { label: "A1", state: "locked", minSpendFen: 300_000, initiator: me, manager: mia, openRequests: [] },
};

const messagesOf = (...said) =>
  said.map(([sender, minute, content = { text: "Hello" }], index) => ({
    id: `m${index}`,
    seq: index + 1,
    sender,
    senderId: sender.id,
    sentAt: at(minute),
    ...content,
  }));

// The list lays itself out on timers.
beforeAll(() => jest.useFakeTimers());

async function openThread(...said) {
  answer(api.getThread, thread);
  answer(api.listMessages, { items: messagesOf(...said), nextCursor: null });
  await renderSignedIn(
    <NavigationContainer>
      <ThreadPage threadId="t1" />
    </NavigationContainer>,
  );
}

test("a run of messages shares one time, until a pause or a change between read and sent", () => {
  const messages = messagesOf([mia, 0], [mia, 1], [mia, 20], [me, 21], [me, 22], [me, 23]);
  const stamped = rowsOf(thread, { messages, hasOlder: false }, [], me.id).filter((row) => row.stamped);
  expect(stamped.map(({ message }) => message.sentAt)).toEqual([1, 20, 21, 23].map(at));
});

test("the pinned table gives its room to the keyboard", async () => {
  await openThread([mia, 0]);
  await screen.findByText(/Min. spend/);
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } }));
  expect(screen.queryByText(/Min. spend/)).toBeNull();
  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(screen.getByText(/Min. spend/)).toBeTruthy();
});

test("a screen reader can report a photo", async () => {
  await openThread([mia, 0, { text: "", imageUrl: "/media/a.jpg" }]);
  fireEvent(await screen.findByLabelText("Photo"), "accessibilityAction", { nativeEvent: { actionName: "longpress" } });
  expect(screen.getByText("Report this message")).toBeTruthy();
});
