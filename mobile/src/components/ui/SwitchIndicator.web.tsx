import { View } from "react-native";

/** Drawn with views: react-native-web's Switch would nest an <input> in the row's own control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  return (
    <View className={`w-[50px] rounded-full p-[3px] ${isOn ? "bg-primary" : "bg-control"}`}>
      <View
        className={`h-6 w-6 rounded-full bg-on-primary transition-transform ${isOn ? "translate-x-5" : ""}`}
      />
    </View>
  );
}
