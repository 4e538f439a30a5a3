import type { Member } from "@rotapin/core/schemas/teams";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserX from "lucide-react-native/icons/user-x";
import { View } from "react-native";
import { MemberAdminActions } from "@/components/settings/MemberAdminActions";
import { MemberShifts } from "@/components/settings/MemberShifts";
import { Avatar, Badge, Button, EmptyState, QueryState, Screen, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useMembers } from "@/lib/queries/teams";
import { useRootNavigation } from "@/navigation/stack";
import type { RootScreenProps } from "@/navigation/types";

function MemberProfile({ member }: { member: Member }) {
  const { userId, displayName, role } = member;
  const navigation = useRootNavigation();
  const isSelf = useCurrentUser().id === userId;
  const isViewerAdmin = useCurrentTeam().role === "admin";
  return (
    <>
      <View className="items-center gap-2 py-2">
        <Avatar userId={userId} name={displayName} size={72} />
        <Text role="heading" aria-level={2} variant="title" className="max-w-full text-center">
          {displayName}
        </Text>
        <View>
          {role === "admin" ? <Badge tone="primary" label="Admin" /> : <Badge label="Member" />}
        </View>
      </View>
      {!isSelf && (
        <Button
          icon={MessageCircle}
          label="Message"
          onPress={() => navigation.navigate("DirectChat", { userId })}
        />
      )}
      {isViewerAdmin && <MemberAdminActions member={member} />}
      <MemberShifts userId={userId} />
    </>
  );
}

export function MemberProfileScreen({ route }: RootScreenProps<"MemberProfile">) {
  const team = useCurrentTeam();
  const query = useMembers();
  const member = query.data?.find(({ userId }) => userId === route.params.userId);
  return (
    <Screen title="Profile" subtitle={team.name}>
      <QueryState query={query}>
        {() =>
          member ? (
            <MemberProfile member={member} />
          ) : (
            <EmptyState
              icon={UserX}
              title="Not in this team"
              message="This person has left or was removed."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
