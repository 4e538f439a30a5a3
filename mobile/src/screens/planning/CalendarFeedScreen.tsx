import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { copyText } from "@/lib/device/clipboard";
import { useCalendarFeed, useCalendarFeedAction } from "@/lib/queries/calendar-feed";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import { showToast } from "@/lib/state/toast-store";

function FeedIntroduction() {
  const { mutate, isPending } = useCalendarFeedAction("create");
  return (
    <EmptyState
      icon={CalendarSync}
      title="Shifts in your calendar"
      message="A private link puts your shifts from all your teams in Apple Calendar, Google Calendar or Outlook."
    >
      <Button size="large" label="Create my link" isLoading={isPending} onPress={() => mutate()} />
    </EmptyState>
  );
}

function FeedDetails({ url }: { url: string }) {
  const revocation = useCalendarFeedAction("revoke");
  const subscription = useMutation({
    mutationFn: () => openURL(url.replace(/^https?:/, "webcal:")),
    onError: () => showToast("No app here can subscribe. Copy the link instead.", "info"),
  });

  async function revokeLink() {
    const isConfirmed = await requestConfirmation({
      title: "Revoke this link?",
      message:
        "Calendars that use it stop updating, so remove it from them too. You can create a new link at any time.",
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <>
      <Section title="Your private link">
        <Card className="gap-2.5">
          <View className="rounded-xl bg-subtle px-3 py-2.5">
            <Text
              selectable
              variant="caption"
              color="ink"
              testID="calendar-feed-url"
              className="web:break-all"
            >
              {url}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="soft"
              icon={Copy}
              label="Copy link"
              onPress={() => copyText(url, "Link")}
              className="grow"
            />
            <Button
              icon={CalendarPlus}
              label="Subscribe"
              onPress={() => subscription.mutate()}
              className="grow"
            />
          </View>
          <Text variant="caption">Anyone who has this link can see your shifts.</Text>
        </Card>
      </Section>
      <Banner
        tone="warning"
        icon={Clock}
        title="Calendars refresh slowly"
        message="A change can take up to a day to show there. Rotapin always has your current times."
      />
      <Section title="How to add it">
        <ListGroup>
          <ListRow title="Apple Calendar" subtitle="Tap Subscribe on your iPhone, iPad or Mac." />
          <ListRow
            title="Google Calendar"
            subtitle="On a computer, choose Other calendars, then From URL, and paste the link."
          />
          <ListRow
            title="Outlook"
            subtitle="Choose Add calendar, then Subscribe from web, and paste the link."
          />
        </ListGroup>
      </Section>
      <Button
        variant="dangerOutline"
        label="Revoke link"
        isLoading={revocation.isPending}
        onPress={revokeLink}
      />
    </>
  );
}

export function CalendarFeedScreen() {
  return (
    <Screen title="Calendar feed" subtitle="All your teams">
      <OfflineBanner />
      <QueryState query={useCalendarFeed()}>
        {({ url }) => (url ? <FeedDetails url={url} /> : <FeedIntroduction />)}
      </QueryState>
    </Screen>
  );
}
