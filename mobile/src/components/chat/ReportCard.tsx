import type { ReportedMessage } from "@rotapin/core/schemas/chat";
import Flag from "lucide-react-native/icons/flag";
import { View } from "react-native";
import { Avatar, Button, Card, Icon, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { joinDetails } from "@/lib/format";
import { formatTimestamp } from "@/lib/format-time";
import { useDeleteMessage, useDismissReports } from "@/lib/queries/moderation";
import { MessageBubble } from "./MessageBubble";
import { MessagePhoto } from "./MessagePhoto";

export function ReportCard({ message, conversationKind, reports }: ReportedMessage) {
  const deleteMessage = useDeleteMessage();
  const dismissReports = useDismissReports();
  const timestamp = formatTimestamp(message.createdAt, useNow(), useTimeDisplay());

  return (
    <Card testID="reported-message" className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Avatar userId={message.authorId} name={message.authorName} />
        <View className="flex-1">
          <Text variant="strong">{message.authorName}</Text>
          <Text variant="caption">
            {joinDetails(conversationKind === "team" ? "Team chat" : "Direct message", timestamp)}
          </Text>
        </View>
      </View>
      {message.photo && <MessagePhoto message={message} size={message.photo} />}
      <MessageBubble body={message.body} shiftId={message.shiftId} isOwn={false} />
      {reports.map(({ reporterName, reason }, index) => (
        <View key={index} className="flex-row gap-2">
          <Icon icon={Flag} color="danger" size={16} />
          <Text variant="caption" className="flex-1">
            Reported by {reporterName}
            {reason && <Text color="ink">: {reason}</Text>}
          </Text>
        </View>
      ))}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label="Keep"
          isLoading={dismissReports.isPending}
          onPress={() => dismissReports.mutate(message.id)}
          className="flex-1"
        />
        <Button
          variant="danger"
          label="Remove"
          isLoading={deleteMessage.isPending}
          onPress={() => deleteMessage.mutate(message.id)}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
