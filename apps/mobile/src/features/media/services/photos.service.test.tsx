import { act, fireEvent, screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { renderSignedIn } from "../../../testing";
import { pickPhotos, shrinkPhoto, squarePhoto } from "./photos.service";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

// The picker reports it lying on its side, as some do.
const HEIC = { uri: "file:///IMG_1.HEIC", width: 4032, height: 3024 };

function decodesAs(width, height) {
  const saveAsync = jest.fn();
  const context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { ...context, saveAsync };
}

test("denied access is explained, with a link to Settings", async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderSignedIn(null);
  let picking;
  await act(async () => void (picking = pickPhotos(9)));
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(await picking).toEqual([]);
  expect(openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("a photo is saved as a JPEG, shrunk by its upright size and never enlarged", async () => {
  const large = decodesAs(3024, 4032);
  await shrinkPhoto(HEIC);
  expect(large.resize).toHaveBeenCalledWith({ height: 1600 });
  const small = decodesAs(800, 600);
  await shrinkPhoto(HEIC);
  expect(small.resize).not.toHaveBeenCalled();
  expect(small.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("an avatar is the middle square, at 512 px", async () => {
  const { crop, resize } = decodesAs(3024, 4032);
  await squarePhoto(HEIC);
  expect(crop).toHaveBeenCalledWith({ originX: 0, originY: 504, width: 3024, height: 3024 });
  expect(resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});
