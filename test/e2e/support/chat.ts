import { getButton } from "./app";

export function getComposer(page) {
  return page.getByRole("textbox", { name: /^Message / });
}

/** Messages that the server has stored. */
export function getMessages(page) {
  return page.getByTestId("chat-message").filter({ visible: true });
}

export async function typeAndSend(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}
