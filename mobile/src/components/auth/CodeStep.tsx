import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from "@rotapin/core/limits";
import { verifyCodeSchema } from "@rotapin/core/schemas/users";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { View } from "react-native";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { Button, Field } from "@/components/ui";
import { requestSignInCode, signIn } from "@/lib/account";
import { getErrorMessage, isConnectionError } from "@/lib/api/errors";
import { showToast } from "@/lib/state/toast-store";
import { useColors } from "@/theme/colors";
import { fontStyle } from "@/theme/font";
import { fontSizes } from "@/theme/tokens";
import { AuthLayout } from "./AuthLayout";
import { ConnectionFailure } from "./ConnectionFailure";

const FIELD_LABEL = "Six-digit code";

export function CodeStep({ contact, onBack }: { contact: string; onBack: () => void }) {
  const colors = useColors();
  const codeInput = useRef<OtpInputRef>(null);
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function resetCode(message?: string) {
    codeInput.current?.clear();
    setCode("");
    setErrorMessage(message);
  }

  const verification = useMutation({
    mutationFn: (validCode: string) => signIn(contact, validCode),
    onError: (error) => {
      if (!isConnectionError(error)) resetCode(getErrorMessage(error));
    },
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(contact),
    onSuccess: () => {
      resetCode();
      showToast("We sent you a new code");
    },
  });

  function submitCode(text: string) {
    const result = verifyCodeSchema.shape.code.safeParse(text);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success && !verification.isPending) verification.mutate(result.data);
  }

  return (
    <AuthLayout
      title="Enter your code"
      description={`We sent it to ${contact}. It works for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`}
    >
      <Field label={FIELD_LABEL} error={errorMessage}>
        <OtpInput
          ref={codeInput}
          numberOfDigits={SIGN_IN_CODE_LENGTH}
          focusColor={colors.primary}
          hideStick
          onTextChange={setCode}
          onFilled={submitCode}
          textInputProps={{ "aria-label": FIELD_LABEL }}
          textProps={{ maxFontSizeMultiplier: 1.4 }}
          theme={{
            containerStyle: { gap: 8 },
            pinCodeContainerStyle: {
              flex: 1,
              height: 56,
              borderColor: errorMessage ? colors.danger : colors["line-strong"],
              backgroundColor: colors.surface,
            },
            focusedPinCodeContainerStyle: { borderWidth: 2 },
            pinCodeTextStyle: {
              ...fontStyle,
              color: colors.ink,
              fontSize: fontSizes["2xl"][0],
              fontWeight: "600",
            },
          }}
        />
      </Field>
      {isConnectionError(verification.error) ? (
        <ConnectionFailure onRetry={() => submitCode(code)} />
      ) : (
        <Button
          size="large"
          label="Sign in"
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      )}
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="ghost"
          label={contact.includes("@") ? "Change e-mail" : "Change number"}
          onPress={onBack}
          className="px-0"
        />
        <Button
          variant="ghost"
          label="Resend code"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
          className="px-0"
        />
      </View>
    </AuthLayout>
  );
}
