export { Pressable as TogglePressable } from "react-native";
