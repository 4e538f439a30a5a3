// A browser resizes the viewport for its keyboard (see `interactive-widget` in index.html) and
// scrolls the focused field into view, so plain views already avoid the keyboard.
export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
