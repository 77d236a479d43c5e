import { api } from "@nightlife/contract";
import { act, screen } from "@testing-library/react-native";
import { QrScanner } from "../../../components/scanner/QrScanner";
import { answer, NO_CONNECTION, renderSignedIn } from "../../../testing";
import { DoorPage } from "./DoorPage";

jest.mock("../../../components/scanner/QrScanner", () => ({ QrScanner: jest.fn(() => null) }));

const scanner = () => QrScanner.mock.lastCall[0];
const scan = (code) => act(async () => scanner().onCode(code));

const ticket = {
  nickname: "Ana",
  tierName: "Balcony",
  seatLabel: "S1",
  usedAt: "2027-01-09T14:05:00Z",
  event: { title: "Test Night", startsAt: "2027-01-09T14:00:00Z", venue: { timeZone: "Asia/Shanghai" } },
};

test("the scanner carries on after each verdict, and a lost call leaves no old verdict showing", async () => {
  const replies = {
    GOOD: { outcome: "admitted", ticket },
    USED: { outcome: "alreadyUsed", ticket },
    LOST: NO_CONNECTION,
  };
  answer(api.admitTicket, ({ body }) => replies[body.code]);
  await renderSignedIn(<DoorPage />, { role: "manager" });

  await scan("USED");
  await screen.findByText("It was admitted Sat 9 Jan, 22:05.");
  expect(scanner().paused).toBe(false);

  await scan("GOOD");
  await screen.findByText("Admitted");
  expect(screen.getByText("Ana · Balcony · Seat S1")).toBeTruthy();

  await scan("LOST");
  await screen.findByText("Not checked");
  expect(screen.queryByText("Admitted")).toBeNull();
});
