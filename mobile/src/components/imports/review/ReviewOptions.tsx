import { useMutation } from "@tanstack/react-query";
import BookMarked from "lucide-react-native/icons/book-marked";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";
import { Button, ListGroup, ListRow } from "@/components/ui";
import { createUuid } from "@/lib/device/uuid";
import { discardImport } from "@/lib/queries/imports";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { useRootNavigation } from "@/navigation/stack";
import { OwnRowFilter } from "./OwnRowFilter";
import { useReview } from "./review-context";

export function ReviewOptions() {
  const { job, review, openSheet } = useReview();
  const navigation = useRootNavigation();
  const discard = useMutation({
    mutationFn: discardImport,
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });

  function addRow() {
    const unnamedOwnerId = review.names.find(({ rawName }) => rawName === "")?.memberId ?? null;
    const matchedUserId = review.onlyMemberId ?? unnamedOwnerId;
    openSheet({
      type: "row",
      row: { id: createUuid(), rawName: "", matchedUserId, date: job.firstDate },
    });
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: "Discard this import?",
      message: "Its rows and your corrections are deleted. The schedule stays as it is.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(job);
  }

  return (
    <View className="mt-1 gap-3">
      <Button variant="soft" icon={Plus} label="Add a missed shift" onPress={addRow} />
      <OwnRowFilter placement="footer" />
      <ListGroup>
        <ListRow
          icon={Users}
          title="Names on this sheet"
          onPress={() => openSheet({ type: "names" })}
        />
        <ListRow
          icon={BookMarked}
          title="Remembered names and codes"
          onPress={() => navigation.navigate("ImportMemory")}
        />
        <ListRow
          icon={Trash}
          title="Discard import"
          isDestructive
          trailing={null}
          disabled={discard.isPending}
          onPress={confirmDiscard}
        />
      </ListGroup>
    </View>
  );
}
