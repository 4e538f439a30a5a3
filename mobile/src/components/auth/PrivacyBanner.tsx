import ShieldCheck from "lucide-react-native/icons/shield-check";
import { Banner } from "@/components/ui";

export function PrivacyBanner({ className }: { className?: string }) {
  return (
    <Banner
      icon={ShieldCheck}
      title="Teammates only see your name"
      message="Your e-mail or phone number stays private."
      className={className}
    />
  );
}
