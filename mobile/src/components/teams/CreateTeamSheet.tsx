import { zodResolver } from "@hookform/resolvers/zod";
import { createTeamSchema, type Team } from "@rotapin/core/schemas/teams";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { Button, FormTextField, Sheet } from "@/components/ui";
import { getErrorMessage } from "@/lib/api/errors";
import { readWeekStartsOn } from "@/lib/device/locale";
import { formatTimeZone } from "@/lib/format";
import { createTeam } from "@/lib/queries/teams";
import { useClockStore } from "@/lib/state/clock-store";

interface CreateTeamSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCreated: (team: Team) => void;
}

export function CreateTeamSheet({ isOpen, onClose, onCreated }: CreateTeamSheetProps) {
  const timezone = useClockStore((state) => state.timeZone);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createTeamSchema.pick({ name: true })),
    defaultValues: { name: "" },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: createTeam,
    onSuccess: onCreated,
    onError: (error) => setError("name", { message: getErrorMessage(error) }),
  });
  const submitTeam = handleSubmit(({ name }) => {
    if (!isPending) mutate({ name, timezone, weekStartsOn: readWeekStartsOn() });
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Create a team"
      subtitle="You'll be its admin and can invite the others."
      footer={
        <Button size="large" label="Create" isLoading={isPending} onPress={() => submitTeam()} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        placeholder="Your café, shop or ward"
        hint={`Shifts will be in ${formatTimeZone(timezone)} time. You can change this in Settings.`}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitTeam()}
      />
    </Sheet>
  );
}
