import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { pickPhoto, recoverPendingPhoto } from "@/lib/device/photo-picker";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const HEIC_RESULT = {
  canceled: false,
  assets: [{ uri: "file:///wall.heic", mimeType: "image/heic", fileSize: 2_000_000 }],
};
const CONVERTED_PHOTO = { uri: "file:///converted.jpeg", name: "photo", type: "image/jpeg" };

/** Returns the manipulator's context for an image of the given size. */
function mockDecodedImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    resize: jest.fn().mockReturnThis(),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  mockDecodedImage(4032, 3024);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(HEIC_RESULT);
});

test("converts HEIC to JPEG", async () => {
  expect(await pickPhoto("library", "import")).toEqual({
    status: "picked",
    photo: CONVERTED_PHOTO,
  });
});

test("scales a 48-megapixel photo down", async () => {
  const context = mockDecodedImage(8064, 6048);

  await pickPhoto("library", "import");

  expect(context.resize).toHaveBeenCalledWith({ width: 4098 });
});

test("leaves a screenshot as it is", async () => {
  const asset = { uri: "file:///screen.png", mimeType: "image/png", fileSize: 900_000 };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect((await pickPhoto("library", "import")).photo).toMatchObject({
    uri: asset.uri,
    type: "image/png",
  });
});

test("reports a cancelled picker", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto("library", "import")).toEqual({ status: "cancelled" });
});

test("reports a camera that cannot start", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error("Camera not available"));

  expect(await pickPhoto("camera", "import")).toEqual({ status: "failed" });
});

test("recovers a pending photo only on Android, once, for the same purpose", async () => {
  await pickPhoto("library", "import");
  ImagePicker.getPendingResultAsync.mockResolvedValue(HEIC_RESULT);

  expect(await recoverPendingPhoto("chat")).toBeNull();
  expect(await recoverPendingPhoto("import")).toEqual(
    Platform.OS === "android" ? CONVERTED_PHOTO : null,
  );
  expect(await recoverPendingPhoto("import")).toBeNull();
});
