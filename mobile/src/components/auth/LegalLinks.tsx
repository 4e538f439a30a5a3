import type { ServerConfig } from "@rotapin/core/schemas/users";
import { Linking, View } from "react-native";
import { Button, Text } from "@/components/ui";

export function LegalLinks({ config }: { config: ServerConfig }) {
  const links = [
    { label: "Terms of use", url: config.termsUrl },
    { label: "Privacy policy", url: config.privacyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  if (links.length === 0) return null;

  return (
    <View>
      {!!config.termsUrl && (
        <Text variant="caption" className="text-center">
          By continuing, you accept the terms of use.
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center">
        {links.map(({ label, url }) => (
          <Button
            key={label}
            role="link"
            variant="ghost"
            label={label}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </View>
    </View>
  );
}
