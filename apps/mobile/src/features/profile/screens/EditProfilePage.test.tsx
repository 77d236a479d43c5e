import { api } from "@nightlife/contract";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { answer, refuse, renderSignedIn } from "../../../testing";
import { EditProfilePage } from "./EditProfilePage";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

test("check 12: avatar permission", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderSignedIn(<EditProfilePage />);
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText("Change avatar"));
  expect(await screen.findByText(/Turn on photo access in Settings/)).toBeVisible();
  fireEvent.press(screen.getByText("Open Settings"));
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("the server's complaint shows beside its field without the field's name, and the text stays", async () => {
  const refusal = refuse("malformed", "bio");
  refusal.data.error.message = "bio: Too long.";
  answer(api.updateMe, refusal);
  await renderSignedIn(<EditProfilePage />);
  fireEvent.changeText(screen.getByLabelText("Bio"), "Techno first");
  fireEvent.press(screen.getByText("Save"));
  expect(await screen.findByText("Too long.")).toBeVisible();
  expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Techno first");
});
