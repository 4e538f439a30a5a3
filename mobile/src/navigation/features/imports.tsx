import type { PathConfigMap } from "@react-navigation/native";
import type { LocalFile } from "@/lib/device/local-file";
import { ImportMemoryScreen } from "@/screens/imports/ImportMemoryScreen";
import { ImportScreen } from "@/screens/imports/ImportScreen";
import { RootStack } from "../stack";

export type ImportsParamList = {
  /** `importId` opens an existing import. `messageId` or `recoveredPhoto` starts one at once. */
  ImportPhoto: { importId?: string; messageId?: string; recoveredPhoto?: LocalFile } | undefined;
  ImportMemory: undefined;
};

export const importsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ImportPhoto" component={ImportScreen} />
    <RootStack.Screen name="ImportMemory" component={ImportMemoryScreen} />
  </RootStack.Group>
);

export const importsPaths: PathConfigMap<ImportsParamList> = {
  // A link must not be able to name a file on the device.
  ImportPhoto: { path: "app/import/:importId?", parse: { recoveredPhoto: () => undefined } },
  ImportMemory: "app/import-memory",
};
