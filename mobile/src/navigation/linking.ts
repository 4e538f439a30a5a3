import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { alertsPaths } from "./features/alerts";
import { chatPaths } from "./features/chat";
import { importsPaths } from "./features/imports";
import { planningPaths } from "./features/planning";
import { swapsPaths } from "./features/swaps";
import { teamPaths } from "./features/team";
import type { RootParamList } from "./types";

/** Every path starts with `app/`, because the API shares the browser app's origin. */
export const linking: LinkingOptions<RootParamList> = {
  prefixes: [createURL("/")],
  config: {
    initialRouteName: "Tabs",
    screens: {
      SignIn: "app/sign-in",
      DisplayName: "app/name",
      FirstTeam: "app/start",
      TeamPicker: "app/teams",
      Tabs: {
        screens: {
          Schedule: {
            initialRouteName: "Week",
            screens: { Week: "app/schedule", Day: "app/schedule/:date" },
          },
          Swaps: "app/swaps",
          Chat: "app/chat",
          Settings: "app/settings",
        },
      },
      ShiftDetail: "app/shifts/:shiftId",
      ShiftEditor: "app/shift-editor",
      ...alertsPaths,
      ...chatPaths,
      ...importsPaths,
      ...planningPaths,
      ...swapsPaths,
      ...teamPaths,
    },
  },
};
