// jest-expo's Android preset lacks the native modules that these packages load on import.
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM" },
  startActivityAsync: jest.fn(),
}));
