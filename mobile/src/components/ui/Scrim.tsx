import { View } from "react-native";

/** The backdrop of a modal. It is not focusable: each modal has its own button to close it. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      className="absolute inset-0 bg-scrim"
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Otherwise a touch browser sends the click to the element that the scrim covered.
        event.preventDefault();
        onPress();
      }}
    />
  );
}
