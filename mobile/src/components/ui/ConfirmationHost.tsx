import { useEffect } from "react";
import { Keyboard, Modal, Platform, ScrollView, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { answerConfirmation, useConfirmationStore } from "@/lib/state/confirmation-store";
import { Button } from "./Button";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

const cancelConfirmation = () => answerConfirmation(false);

/** Renders the dialog that `requestConfirmation` opens. It is mounted once, at the root. */
export function ConfirmationHost() {
  const confirmation = useConfirmationStore((state) => state.confirmation);
  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation;
  const dialog = (
    <View className="flex-1 items-center justify-center px-6 py-16">
      <Scrim onPress={cancelConfirmation} />
      <View className="w-full max-w-[380px] shrink gap-5 rounded-3xl border border-line bg-surface p-5">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-1.5">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {!!message && <Text color="muted">{message}</Text>}
        </ScrollView>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            label={cancelLabel}
            onPress={cancelConfirmation}
            className="min-w-[45%] grow"
          />
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
            className="min-w-[45%] max-w-full grow"
          />
        </View>
      </View>
    </View>
  );

  // iOS cannot present a second modal from the root while a sheet is open.
  if (Platform.OS === "ios") return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancelConfirmation}
    >
      {dialog}
    </Modal>
  );
}
