import type { Team } from "@rotapin/core/schemas/teams";
import Users from "lucide-react-native/icons/users";
import { Avatar, Badge, EmptyState, ListGroup, ListRow } from "@/components/ui";
import { formatMembership } from "@/lib/format";
import { useTeamStore } from "@/lib/state/team-store";

export function TeamList({ teams, onSelect }: { teams: Team[]; onSelect: (team: Team) => void }) {
  const currentTeamId = useTeamStore((state) => state.currentTeamId);

  if (teams.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Create or join a team to get started"
        message="Start a team for your workplace, or enter the code that a teammate gave you."
      />
    );
  }
  return (
    <ListGroup>
      {teams.map((team) => (
        <ListRow
          key={team.id}
          title={team.name}
          subtitle={formatMembership(team)}
          leading={<Avatar userId={team.id} name={team.name} size={44} />}
          accessory={team.id === currentTeamId && <Badge tone="primary" label="Current" />}
          onPress={() => onSelect(team)}
          className="py-3"
        />
      ))}
    </ListGroup>
  );
}
