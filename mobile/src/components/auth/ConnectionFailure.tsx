import CloudOff from "lucide-react-native/icons/cloud-off";
import { Banner, Button } from "@/components/ui";

export function ConnectionFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner
      tone="danger"
      icon={CloudOff}
      title="Can't connect"
      message="Check your connection. Nothing you typed is lost."
    >
      <Button variant="outline" label="Try again" onPress={() => onRetry()} />
    </Banner>
  );
}
