import { fireEvent, screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";
import { TEAM, USER } from "../support/records";
import { renderApp } from "../support/render-app";

jest.mock("expo-image-picker");

const PHOTO_ASSET = { uri: "file:///wall.jpg", mimeType: "image/jpeg", fileSize: 900_000 };
const PROCESSING_IMPORT = {
  id: "00000000-0000-4000-8000-0000000000aa",
  teamId: TEAM.id,
  uploaderId: USER.id,
  status: "processing",
  error: null,
  fileName: null,
  firstDate: null,
  lastDate: null,
  createdAt: "2027-03-08T09:00:00.000Z",
  pages: [],
  rows: [],
  review: null,
  publishedCounts: null,
};

async function pressTakePhoto({ isCameraAllowed }) {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: isCameraAllowed });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO_ASSET] });
  const { api } = await renderApp();
  api.routes["POST /imports"] = () => ({ id: PROCESSING_IMPORT.id });
  api.routes[`GET /imports/${PROCESSING_IMPORT.id}`] = () => PROCESSING_IMPORT;
  fireEvent.press(await screen.findByLabelText("Import a schedule"));
  fireEvent.press(await screen.findByLabelText("Take a photo"));
}

test("a denied camera offers the library and a link to Settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await pressTakePhoto({ isCameraAllowed: false });

  fireEvent.press(await screen.findByLabelText("Open Settings"));

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText("Choose from library")).toBeEnabled();
});

test("a photo is uploaded as a file part with its uri and type", async () => {
  const appendPart = jest.spyOn(FormData.prototype, "append");

  await pressTakePhoto({ isCameraAllowed: true });

  await screen.findByText("Reading the schedule…");
  expect(appendPart).toHaveBeenCalledWith("file", {
    uri: PHOTO_ASSET.uri,
    name: "photo",
    type: "image/jpeg",
  });
});
