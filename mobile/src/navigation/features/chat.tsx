import type { PathConfigMap } from "@react-navigation/native";
import { BlockedPeopleScreen } from "@/screens/chat/BlockedPeopleScreen";
import { DirectChatScreen } from "@/screens/chat/DirectChatScreen";
import { MessageReportsScreen } from "@/screens/chat/MessageReportsScreen";
import { NewMessageScreen } from "@/screens/chat/NewMessageScreen";
import { RootStack } from "../stack";

export type ChatParamList = {
  DirectChat: { userId: string };
  NewMessage: undefined;
  MessageReports: undefined;
  BlockedPeople: undefined;
};

export const chatScreens = (
  <RootStack.Group>
    <RootStack.Screen name="DirectChat" component={DirectChatScreen} />
    <RootStack.Screen name="NewMessage" component={NewMessageScreen} />
    <RootStack.Screen name="MessageReports" component={MessageReportsScreen} />
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
  </RootStack.Group>
);

export const chatPaths: PathConfigMap<ChatParamList> = {
  DirectChat: "app/chat/direct/:userId",
  NewMessage: "app/chat/new",
  MessageReports: "app/chat/reports",
  BlockedPeople: "app/chat/blocked",
};
