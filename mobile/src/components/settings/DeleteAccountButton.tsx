export function DeleteAccountButton() {
  return null;
}
