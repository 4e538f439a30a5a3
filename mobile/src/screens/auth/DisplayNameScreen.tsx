import { zodResolver } from "@hookform/resolvers/zod";
import { updateUserSchema } from "@rotapin/core/schemas/users";
import { useMutation } from "@tanstack/react-query";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import User from "lucide-react-native/icons/user";
import { useForm } from "react-hook-form";
import { AuthLayout } from "@/components/auth/AuthLayout";
import { Button, FormTextField } from "@/components/ui";
import { signOut } from "@/lib/account";
import { updateDisplayName } from "@/lib/queries/account";

export function DisplayNameScreen() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(updateUserSchema),
    defaultValues: { displayName: "" },
  });
  const { mutate, isPending } = useMutation({ mutationFn: updateDisplayName });
  const submitName = handleSubmit(({ displayName }) => mutate(displayName));

  return (
    <AuthLayout
      title="What's your name?"
      description="Use the name that appears on your schedule, so your shifts find you."
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        icon={User}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <Button
        size="large"
        label="Continue"
        trailingIcon={ArrowRight}
        isLoading={isPending}
        onPress={() => submitName()}
      />
      <Button variant="ghost" label="Use a different account" onPress={signOut} />
    </AuthLayout>
  );
}
