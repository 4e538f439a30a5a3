import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import SquarePen from "lucide-react-native/icons/square-pen";
import Users from "lucide-react-native/icons/users";
import { useEffect } from "react";
import { AlertBell } from "@/components/alerts/AlertBell";
import { Composer } from "@/components/chat/Composer";
import { ConversationView } from "@/components/chat/ConversationView";
import { DirectConversationList } from "@/components/chat/DirectConversationList";
import { IconButton, QueryState, Screen, SegmentedTabs } from "@/components/ui";
import { useChatBadgeCount } from "@/hooks/useChatBadgeCount";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { formatCount, joinDetails } from "@/lib/format";
import { useConversations } from "@/lib/queries/chat";
import { selectChatSection, useChatSectionStore } from "@/lib/state/chat-section-store";
import { setDraftAttachment } from "@/lib/state/chat-store";
import { useRootNavigation } from "@/navigation/stack";
import type { TabParamList } from "@/navigation/types";

export function ChatScreen({ route, navigation }: BottomTabScreenProps<TabParamList, "Chat">) {
  const rootNavigation = useRootNavigation();
  const team = useCurrentTeam();
  const section = useChatSectionStore((state) => state.section);
  const teamUnreadCount = useChatBadgeCount("team");
  const directUnreadCount = useChatBadgeCount("direct");
  const query = useConversations();
  const channel = query.data?.find(({ kind }) => kind === "team");
  const channelId = channel?.id;
  const shiftId = route.params?.shiftId;
  const composeMessage = () => rootNavigation.navigate("NewMessage");

  useEffect(() => {
    if (!shiftId || !channelId) return;
    setDraftAttachment(channelId, { shiftId });
    selectChatSection("team");
    navigation.setParams({ shiftId: undefined });
  }, [shiftId, channelId, navigation]);

  return (
    <Screen
      scroll={false}
      title={section === "team" ? "Team chat" : "Direct messages"}
      subtitle={joinDetails(team.name, formatCount(team.memberCount, "member"))}
      left={
        <IconButton
          variant="header"
          icon={SquarePen}
          label="New message"
          onPress={composeMessage}
        />
      }
      right={<AlertBell />}
      footer={section === "team" && channel && <Composer conversation={channel} />}
    >
      <SegmentedTabs
        value={section}
        onChange={selectChatSection}
        tabs={[
          { value: "team", label: "Team", icon: Users, badgeCount: teamUnreadCount },
          { value: "direct", label: "Direct", badgeCount: directUnreadCount },
        ]}
        className="px-4 pb-2 pt-4"
      />
      <QueryState query={query}>
        {(conversations) =>
          section === "team" && channel ? (
            <ConversationView conversation={channel} />
          ) : (
            <DirectConversationList conversations={conversations} onCompose={composeMessage} />
          )
        }
      </QueryState>
    </Screen>
  );
}
