import UserPlus from "lucide-react-native/icons/user-plus";
import { Button } from "@/components/ui";
import { useRootNavigation } from "@/navigation/stack";

export function InviteButton() {
  const navigation = useRootNavigation();
  return (
    <Button
      variant="soft"
      icon={UserPlus}
      label="Invite people"
      onPress={() => navigation.navigate("Invite")}
    />
  );
}
