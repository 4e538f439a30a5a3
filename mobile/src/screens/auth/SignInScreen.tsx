import { useState } from "react";
import { CodeStep } from "@/components/auth/CodeStep";
import { ContactStep } from "@/components/auth/ContactStep";

export function SignInScreen() {
  const [{ contact, isCodeSent }, setProgress] = useState({ contact: "", isCodeSent: false });

  if (isCodeSent) {
    return (
      <CodeStep contact={contact} onBack={() => setProgress({ contact, isCodeSent: false })} />
    );
  }
  return (
    <ContactStep
      initialContact={contact}
      onCodeSent={(recipient) => setProgress({ contact: recipient, isCodeSent: true })}
    />
  );
}
