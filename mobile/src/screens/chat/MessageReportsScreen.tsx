import ShieldCheck from "lucide-react-native/icons/shield-check";
import { ReportCard } from "@/components/chat/ReportCard";
import { EmptyState, QueryState, Screen } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useReportedMessages } from "@/lib/queries/moderation";

export function MessageReportsScreen() {
  const team = useCurrentTeam();
  const query = useReportedMessages();
  return (
    <Screen title="Reported messages" subtitle={team.name}>
      <QueryState query={query}>
        {(reportedMessages) =>
          reportedMessages.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title="Nothing to review"
              message="When someone reports a message, you'll get an alert and it will show here."
            />
          ) : (
            reportedMessages.map((reported) => (
              <ReportCard key={reported.message.id} {...reported} />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
