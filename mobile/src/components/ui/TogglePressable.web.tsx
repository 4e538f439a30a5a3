import type { KeyboardEvent } from "react";
import { Pressable, type PressableProps } from "react-native";

function clickOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== " ") return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

// Typed as `object` because React Native's prop types do not describe DOM events.
const SPACE_KEY_PROPS: object = { onKeyDown: clickOnSpace };

/** Adds the Space key to switches, checkboxes, radios and tabs. react-native-web has it only for buttons. */
export function TogglePressable(props: PressableProps) {
  return <Pressable {...props} {...(props.role !== "button" && SPACE_KEY_PROPS)} />;
}
