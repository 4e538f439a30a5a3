import type { PathConfigMap } from "@react-navigation/native";
import { RootStack } from "../stack";

export type SwapsParamList = Record<never, never>;

export const swapsScreens = <RootStack.Group>{null}</RootStack.Group>;

export const swapsPaths: PathConfigMap<SwapsParamList> = {};
