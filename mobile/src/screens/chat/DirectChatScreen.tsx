import type { Conversation } from "@rotapin/core/schemas/chat";
import Ban from "lucide-react-native/icons/ban";
import { Composer } from "@/components/chat/Composer";
import { ConversationView } from "@/components/chat/ConversationView";
import { DirectChatMenu } from "@/components/chat/DirectChatMenu";
import { UnblockButton } from "@/components/chat/UnblockButton";
import { Banner, QueryState, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useDirectConversation } from "@/lib/queries/chat";
import { useBlockedPeople } from "@/lib/queries/moderation";
import type { RootScreenProps } from "@/navigation/types";

function DirectChatFooter({
  conversation,
  isBlocked,
}: {
  conversation: Conversation;
  isBlocked: boolean;
}) {
  const { peer } = conversation;
  if (peer && !peer.isActive)
    return <Banner message={`${peer.displayName} is no longer in this team.`} />;
  if (peer && isBlocked) {
    return (
      <Banner icon={Ban} message={`You blocked direct messages with ${peer.displayName}.`}>
        <UnblockButton person={peer} />
      </Banner>
    );
  }
  return <Composer conversation={conversation} />;
}

export function DirectChatScreen({ route }: RootScreenProps<"DirectChat">) {
  const { userId } = route.params;
  const team = useCurrentTeam();
  const query = useDirectConversation(userId);
  const isBlocked = !!useBlockedPeople().data?.some((person) => person.userId === userId);
  const peer = query.data?.peer;

  return (
    <Screen
      scroll={false}
      title={peer?.displayName ?? "Direct message"}
      subtitle={team.name}
      right={peer && <DirectChatMenu peer={peer} isBlocked={isBlocked} />}
      footer={query.data && <DirectChatFooter conversation={query.data} isBlocked={isBlocked} />}
    >
      <QueryState query={query}>
        {(conversation) => <ConversationView key={conversation.id} conversation={conversation} />}
      </QueryState>
    </Screen>
  );
}
