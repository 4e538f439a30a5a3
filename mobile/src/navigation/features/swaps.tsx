import type { PathConfigMap } from "@react-navigation/native";
import { NewRequestScreen } from "@/screens/swaps/NewRequestScreen";
import { SwapPickerScreen } from "@/screens/swaps/SwapPickerScreen";
import { RootStack } from "../stack";

export type SwapsParamList = {
  NewRequest: undefined;
  /** `shiftId` is the shift that the user gives. */
  SwapPicker: { shiftId: string };
};

export const swapsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="NewRequest" component={NewRequestScreen} />
    <RootStack.Screen name="SwapPicker" component={SwapPickerScreen} />
  </RootStack.Group>
);

export const swapsPaths: PathConfigMap<SwapsParamList> = {
  NewRequest: "app/swaps/new",
  SwapPicker: "app/shifts/:shiftId/swap",
};
