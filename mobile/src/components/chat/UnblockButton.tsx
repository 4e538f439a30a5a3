import type { Person } from "@rotapin/core/schemas/chat";
import { Button } from "@/components/ui";
import { useSetBlocked } from "@/lib/queries/moderation";

export function UnblockButton({ person }: { person: Person }) {
  const setBlocked = useSetBlocked(person.userId);
  return (
    <Button
      variant="outline"
      label="Unblock"
      aria-label={`Unblock ${person.displayName}`}
      isLoading={setBlocked.isPending}
      onPress={() => setBlocked.mutate(false)}
    />
  );
}
