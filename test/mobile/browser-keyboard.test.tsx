import { act, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView, KeyboardProvider } from "@/components/ui/keyboard.web";

test.each([
  ["a keyboard over the page", { height: 500 }, 230],
  ["a keyboard that the browser has scrolled the page above", { height: 500, offsetTop: 300 }, 0],
  ["pinch zoom", { height: 400, scale: 2 }, 0],
])("the bottom padding is right for %s", (_, viewportChanges, expectedPadding) => {
  globalThis.document = { documentElement: { clientHeight: 800 } };
  window.visualViewport = Object.assign(new EventTarget(), { height: 800, offsetTop: 0, scale: 1 });
  render(<KeyboardAvoidingView keyboardVerticalOffset={-70} />, { wrapper: KeyboardProvider });

  Object.assign(window.visualViewport, viewportChanges);
  act(() => void window.visualViewport.dispatchEvent(new Event("resize")));

  expect(StyleSheet.flatten(screen.root.props.style).paddingBottom).toBe(expectedPadding);
});
