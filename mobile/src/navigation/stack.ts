import { useNavigation } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from "@react-navigation/native-stack";
import type { RootParamList } from "./types";

export const RootStack = createNativeStackNavigator<RootParamList>();

/** `useNavigation`, typed for the root stack's routes. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
