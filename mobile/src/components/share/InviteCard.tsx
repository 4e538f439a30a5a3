import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button, Card, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { copyText } from "@/lib/device/clipboard";
import { SHARE_VERBS, shareText } from "@/lib/device/share-text";
import { useServerConfig } from "@/lib/queries/account";
import { buildInviteLink } from "@/lib/share/invite-link";
import { colors } from "@/theme/tokens";

export function InviteCard() {
  const { joinCode } = useCurrentTeam();
  const publicUrl = useServerConfig().data?.publicUrl;
  const inviteLink = publicUrl === undefined ? null : buildInviteLink(publicUrl, joinCode);

  return (
    <Card className="items-center gap-4 p-4">
      <View className="items-center gap-1">
        <Text variant="label">Join code</Text>
        <Text selectable variant="display" className="tracking-[6px]">
          {joinCode}
        </Text>
      </View>
      {inviteLink && (
        <View
          role="img"
          aria-label="QR code of the invite link"
          className="overflow-hidden rounded-xl"
        >
          {/* Many scanners cannot read a light code on a dark background. */}
          <QRCode
            value={inviteLink}
            size={184}
            quietZone={20}
            color={colors.light.ink}
            backgroundColor={colors.light.canvas}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2 self-stretch">
        <Button
          className="grow"
          variant="outline"
          icon={Copy}
          label="Copy code"
          onPress={() => copyText(joinCode, "Code")}
        />
        {inviteLink && (
          <Button
            className="grow"
            variant="soft"
            icon={Link}
            label={`${SHARE_VERBS.text} link`}
            onPress={() => shareText({ text: inviteLink, itemName: "Invite link" })}
          />
        )}
      </View>
    </Card>
  );
}
