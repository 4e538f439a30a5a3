import type { TimeZonePreview } from "@rotapin/core/schemas/teams";
import { useMutation } from "@tanstack/react-query";
import timeZones from "@vvo/tzdb/raw-time-zones.json";
import Check from "lucide-react-native/icons/check";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { EmptyState, Icon, ListRow, Screen, SearchList } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { formatCount, formatTimeZone, joinDetails } from "@/lib/format";
import { previewTimeZone, updateTeam } from "@/lib/queries/team-management";
import { matchesSearch } from "@/lib/search";
import { requestConfirmation } from "@/lib/state/confirmation-store";
import type { RootScreenProps } from "@/navigation/types";

const SORTED_TIME_ZONES = [...timeZones].sort((first, second) =>
  formatTimeZone(first.name) < formatTimeZone(second.name) ? -1 : 1,
);

function findTimeZones(searchText: string) {
  return SORTED_TIME_ZONES.filter(({ group, mainCities, countryName, alternativeName }) => {
    const names = [...group.map(formatTimeZone), ...mainCities, countryName, alternativeName];
    return matchesSearch(names.join("\n"), searchText);
  });
}

function describePreview(preview: TimeZonePreview, zoneName: string): string {
  const { shiftCount, adjustedShiftCount, cancelledRequestCount } = preview;
  if (shiftCount === 0) return "No upcoming shift is affected.";
  return [
    `${formatCount(shiftCount, "upcoming shift")} will keep the same clock times, now in ${zoneName} time. Everyone affected is told.`,
    adjustedShiftCount > 0 &&
      `A clock change there will move ${formatCount(adjustedShiftCount, "shift")}.`,
    cancelledRequestCount > 0 &&
      `${formatCount(cancelledRequestCount, "swap or cover request")} will be cancelled.`,
  ]
    .filter(Boolean)
    .join(" ");
}

export function TimeZoneScreen({ navigation }: RootScreenProps<"TimeZone">) {
  const team = useCurrentTeam();
  const [searchText, setSearchText] = useState("");

  async function confirmTimeZone(timezone: string) {
    const zoneName = formatTimeZone(timezone);
    const isConfirmed = await requestConfirmation({
      title: `Change to ${zoneName} time?`,
      message: describePreview(await previewTimeZone(team.id, timezone), zoneName),
      confirmLabel: "Change",
    });
    if (!isConfirmed) return;
    await updateTeam(team.id, { timezone });
    navigation.goBack();
  }
  const { mutate, isPending } = useMutation({ mutationFn: confirmTimeZone });

  return (
    <Screen scroll={false} title="Time zone" subtitle={`Now ${formatTimeZone(team.timezone)} time`}>
      <SearchList
        searchLabel="Find a city or country"
        searchText={searchText}
        onSearchTextChange={setSearchText}
        data={findTimeZones(searchText)}
        keyExtractor={({ name }) => name}

        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title="Nothing found"
            message="Try your country or its largest city."
          />
        }

        renderItem={({ item: zone }) => (
          <ListRow
            title={formatTimeZone(zone.name)}
            subtitle={joinDetails(zone.countryName, zone.alternativeName)}
            trailing={zone.group.includes(team.timezone) && <Icon icon={Check} color="accent" />}
            disabled={isPending}
            onPress={() => mutate(zone.name)}
            className="px-0"
          />
        )}
      />
    </Screen>
  );
}
