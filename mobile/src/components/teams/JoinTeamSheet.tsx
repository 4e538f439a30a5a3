import { zodResolver } from "@hookform/resolvers/zod";
import { joinTeamSchema, type Team } from "@rotapin/core/schemas/teams";
import { useMutation } from "@tanstack/react-query";
import KeyRound from "lucide-react-native/icons/key-round";
import { useForm } from "react-hook-form";
import { Button, FormTextField, Sheet } from "@/components/ui";
import { getErrorMessage } from "@/lib/api/errors";
import { joinTeam } from "@/lib/queries/teams";

interface JoinTeamSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onJoined: (team: Team) => void;
}

export function JoinTeamSheet({ isOpen, onClose, onJoined }: JoinTeamSheetProps) {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinTeamSchema),
    defaultValues: { code: "" },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: joinTeam,
    onSuccess: onJoined,
    onError: (error) => setError("code", { message: getErrorMessage(error) }),
  });
  const submitCode = handleSubmit(({ code }) => mutate(code));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Join a team"
      subtitle="Ask a teammate for the six-character code."
      footer={
        <Button size="large" label="Join team" isLoading={isPending} onPress={() => submitCode()} />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label="Join code"
        icon={KeyRound}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitCode()}
      />
    </Sheet>
  );
}
