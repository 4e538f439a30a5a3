import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/colors";

/** Fills its parent with the brand gradient. Render it as the first child. */
export function Gradient({ borderRadius = 0 }: { borderRadius?: number }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors["gradient-start"], colors["gradient-end"]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
