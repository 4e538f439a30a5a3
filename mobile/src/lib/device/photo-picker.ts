import AsyncStorage from "@react-native-async-storage/async-storage";
import { MAX_UPLOAD_BYTES } from "@rotapin/core/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import type { LocalFile } from "./local-file";

const PENDING_PURPOSE_KEY = "rotapin.pendingPhotoPurpose";
// Enough for the small print of a month's sheet, and well under the upload limit as a JPEG.
const MAX_PHOTO_PIXELS = 12_600_000;
const JPEG_QUALITY = 0.85;
// Converting a PNG blurs a screenshot's text; converting a small JPEG saves little upload time.
const MAX_UNCONVERTED_BYTES: Record<string, number> = {
  "image/png": MAX_UPLOAD_BYTES,
  "image/jpeg": 4 * 1024 * 1024,
};
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

export type PhotoSource = "camera" | "library";

type PhotoPickResult =
  { status: "picked"; photo: LocalFile } | { status: "cancelled" | "cameraDenied" | "failed" };

async function convertToJpeg({ uri }: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's width and height can be zero or ignore the rotation; the decoded image's are right.
  const original = await context.renderAsync();
  const scale = Math.sqrt(MAX_PHOTO_PIXELS / (original.width * original.height));
  const image =
    scale < 1
      ? await context.resize({ width: Math.floor(original.width * scale) }).renderAsync()
      : original;
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  return { uri: jpeg.uri, name: "photo", type: "image/jpeg" };
}

async function toPickResult({ assets }: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = assets?.[0];
  if (!asset) return { status: "cancelled" };
  const { uri, mimeType: type = "", fileSize = Infinity } = asset;
  const isUploadable = fileSize <= (MAX_UNCONVERTED_BYTES[type] ?? 0);
  const photo = isUploadable ? { uri, name: "photo", type } : await convertToJpeg(asset);
  return { status: "picked", photo };
}

async function launchPicker(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === "library")
    return toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: "cameraDenied" };
  return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

/**
 * Takes or chooses a photo as a JPEG or PNG file, converting formats such as HEIC. `purpose`
 * identifies the caller to `recoverPendingPhoto`. In a browser, call it directly from a press; the
 * promise may never settle if the user cancels.
 */
export async function pickPhoto(source: PhotoSource, purpose: string): Promise<PhotoPickResult> {
  try {
    if (Platform.OS === "android") await AsyncStorage.setItem(PENDING_PURPOSE_KEY, purpose);
    return await launchPicker(source);
  } catch {
    return { status: "failed" };
  }
}

/** Returns, once, the photo picked for `purpose` if Android closed the app behind the picker. */
export async function recoverPendingPhoto(purpose: string): Promise<LocalFile | null> {
  if (Platform.OS !== "android") return null;
  if ((await AsyncStorage.getItem(PENDING_PURPOSE_KEY)) !== purpose) return null;
  await AsyncStorage.removeItem(PENDING_PURPOSE_KEY);
  const pendingResult = await ImagePicker.getPendingResultAsync();
  if (!pendingResult || "code" in pendingResult) return null;
  const result = await toPickResult(pendingResult).catch(() => null);
  return result?.status === "picked" ? result.photo : null;
}
