import Plus from "lucide-react-native/icons/plus";
import { Button } from "@/components/ui";
import { useRootNavigation } from "@/navigation/stack";

export function AddShiftButton({ date }: { date: string }) {
  const navigation = useRootNavigation();
  return (
    <Button
      variant="soft"
      icon={Plus}
      label="Add shift"
      onPress={() => navigation.navigate("ShiftEditor", { date })}
    />
  );
}
