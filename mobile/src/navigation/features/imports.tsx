import type { PathConfigMap } from "@react-navigation/native";
import { RootStack } from "../stack";

export type ImportsParamList = {
  ImportPhoto: { messageId?: string } | undefined;
};

export const importsScreens = <RootStack.Group>{null}</RootStack.Group>;

export const importsPaths: PathConfigMap<ImportsParamList> = {};
