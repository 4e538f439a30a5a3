import type { Member } from "@rotapin/core/schemas/teams";
import { FlashList } from "@shopify/flash-list";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { View } from "react-native";
import {
  Avatar,
  Divider,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  TextField,
} from "@/components/ui";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useMembers } from "@/lib/queries/teams";
import type { RootScreenProps } from "@/navigation/types";

export function NewMessageScreen({ navigation }: RootScreenProps<"NewMessage">) {
  const [searchText, setSearchText] = useState("");
  const currentUserId = useCurrentUser().id;
  const query = useMembers();
  const bottomInset = useBottomInset();
  const searchTerm = searchText.trim().toLowerCase();
  const isListed = ({ userId, displayName }: Member) =>
    userId !== currentUserId && displayName.toLowerCase().includes(searchTerm);

  const emptyState = searchTerm ? (
    <EmptyState
      icon={Search}
      title="No one by that name"
      message="Check the spelling, or type less of it."
    />
  ) : (
    <EmptyState
      icon={Users}
      title="No teammates yet"
      message="Share your team's join code from Settings to invite them."
    />
  );

  return (
    <Screen scroll={false} title="New message" backIcon="close">
      <View className="px-4 pb-2 pt-4">
        <TextField
          label="Find a teammate"
          icon={Search}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryState query={query}>
        {(members) => (
          <FlashList
            data={members.filter(isListed)}
            keyExtractor={({ userId }) => userId}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyState}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 8 }}
            renderItem={({ item: { userId, displayName, role } }) => (
              <ListRow
                title={displayName}
                value={role === "admin" ? "Admin" : undefined}
                leading={<Avatar userId={userId} name={displayName} />}
                onPress={() => navigation.replace("DirectChat", { userId })}
                className="px-0 py-2.5"
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
