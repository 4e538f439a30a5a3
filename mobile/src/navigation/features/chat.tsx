import type { PathConfigMap } from "@react-navigation/native";
import { RootStack } from "../stack";

export type ChatParamList = {
  DirectChat: { userId: string };
};

export const chatScreens = <RootStack.Group>{null}</RootStack.Group>;

export const chatPaths: PathConfigMap<ChatParamList> = {};
