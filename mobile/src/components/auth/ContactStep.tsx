import { zodResolver } from "@hookform/resolvers/zod";
import { requestCodeSchema } from "@rotapin/core/schemas/users";
import { useMutation } from "@tanstack/react-query";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import AtSign from "lucide-react-native/icons/at-sign";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button, FormTextField } from "@/components/ui";
import { requestSignInCode } from "@/lib/account";
import { getErrorMessage, isConnectionError } from "@/lib/api/errors";
import { useServerConfig } from "@/lib/queries/account";
import { AuthLayout } from "./AuthLayout";
import { ConnectionFailure } from "./ConnectionFailure";
import { LegalLinks } from "./LegalLinks";
import { PrivacyBanner } from "./PrivacyBanner";

const contactSchema = requestCodeSchema.pick({ contact: true });
const emailOnlySchema = z
  .object({ contact: z.string().includes("@", "Enter your e-mail address") })
  .pipe(contactSchema);

interface ContactStepProps {
  initialContact: string;
  onCodeSent: (contact: string) => void;
}

export function ContactStep({ initialContact, onCodeSent }: ContactStepProps) {
  const config = useServerConfig().data;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(config?.isSmsEnabled === false ? emailOnlySchema : contactSchema),
    defaultValues: { contact: initialContact },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_data, contact) => onCodeSent(contact),
    meta: { isErrorShownInline: true },
  });
  const submitContact = handleSubmit(({ contact }) => mutate(contact));

  return (
    <AuthLayout
      title="Sign in"
      description={"We'll send you a one-time code.\nNew here? It also creates your account."}
    >
      <FormTextField
        control={control}
        name="contact"
        label={config?.isSmsEnabled ? "E-mail or phone" : "E-mail"}
        icon={AtSign}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitContact()}
        error={error && !isConnectionError(error) ? getErrorMessage(error) : undefined}
      />
      {isConnectionError(error) ? (
        <ConnectionFailure onRetry={submitContact} />
      ) : (
        <Button
          size="large"
          label="Send me a code"
          trailingIcon={ArrowRight}
          isLoading={isPending}
          onPress={() => submitContact()}
        />
      )}
      <PrivacyBanner className="mt-4" />
      {config && <LegalLinks config={config} />}
    </AuthLayout>
  );
}
