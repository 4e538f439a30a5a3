import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button, FormTextField, ListRow, Sheet } from "@/components/ui";
import { getErrorMessage } from "@/lib/api/errors";

interface RenameRowProps {
  label: string;
  name: string;
  nameSchema: z.ZodString;
  onSave: (name: string) => Promise<void>;
}

/** Shows a name and edits it in a sheet. Unsaved text is still there when the sheet reopens. */
export function RenameRow({ label, name, nameSchema, onSave }: RenameRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    values: { name },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: onSave,
    onSuccess: () => setIsOpen(false),
    onError: (error) => setError("name", { message: getErrorMessage(error) }),
  });
  const submitName = handleSubmit((values) => mutate(values.name));

  return (
    <>
      <ListRow icon={Pencil} title={label} value={name} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Change name"
        footer={
          <Button size="large" label="Save" isLoading={isPending} onPress={() => submitName()} />
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={label}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => submitName()}
        />
      </Sheet>
    </>
  );
}
