import * as Sentry from "@sentry/react-native";
import { fireEvent, screen } from "@testing-library/react-native";
import { CrashBoundary } from "../../components/feedback/CrashBoundary";
import { Text } from "../../components/ui";
import { renderSignedIn } from "../../testing";
import { startCrashReports } from "./crashReports";

test("reports are off without a DSN, and with one they keep the stack and nothing personal", () => {
  startCrashReports("");
  expect(Sentry.init).not.toHaveBeenCalled();
  startCrashReports("https://key@sentry.invalid/1");
  const [[{ beforeSend, maxBreadcrumbs }]] = Sentry.init.mock.calls;
  expect(maxBreadcrumbs).toBe(0);

  const secrets = ["+86 139 0000 0001", "eyJhbGciOiJIUzI1NiJ9.e30.c2ln", "Zk3_invite-CodeQwErTyUi", '"see you at ten"'];
  const all = secrets.join(" and ");
  const stacktrace = { frames: [{ function: "BillPage", lineno: 7 }] };
  const sent = beforeSend({
    release: "1.0.0",
    message: all,
    user: { id: all },
    request: { url: all },
    extra: { all },
    breadcrumbs: [{ message: all }],
    contexts: { device: { name: all, model: "Pixel" }, response: { all } },
    exception: {
      values: [
        { type: "TypeError", value: `Cannot read ${all}`, stacktrace },
        { type: "Error", value: "see you at ten" },
      ],
    },
  });
  expect(sent).toEqual({
    release: "1.0.0",
    contexts: { device: { model: "Pixel" } },
    exception: {
      values: [
        { type: "TypeError", value: "Cannot read [hidden] and [hidden] and [hidden] and [hidden]", stacktrace },
        { type: "Error", value: "[hidden]" },
      ],
    },
  });
});

test("a page that throws is reported, and the error screen recovers", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let fault = new Error("Broken");
  function Fragile() {
    if (fault) throw fault;
    return <Text>Mended</Text>;
  }
  await renderSignedIn(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(Sentry.captureException).toHaveBeenCalledWith(fault);
  fault = undefined;
  fireEvent.press(screen.getByText("Try again"));
  expect(screen.getByText("Mended")).toBeVisible();
});
