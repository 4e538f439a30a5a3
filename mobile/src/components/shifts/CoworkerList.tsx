import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatTimeRange } from "@rotapin/core/time/format";
import { useState } from "react";
import { View } from "react-native";
import { Avatar, Button, ListGroup, ListRow, SectionLabel, Text } from "@/components/ui";
import { useCoworkers } from "@/hooks/useCoworkers";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { useRootNavigation } from "@/navigation/stack";
import { SectionPlaceholder } from "./SectionPlaceholder";

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

export function CoworkerList({ shift }: { shift: Shift }) {
  const navigation = useRootNavigation();
  const display = useTimeDisplay();
  const isOwn = shift.assigneeId === useCurrentUser().id;
  const { data, error } = useCoworkers(shift);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <View testID="coworkers" className="mt-1 gap-2">
      <SectionLabel
        title={isOwn ? "Working with you" : "Also working"}
        detail={data?.overlaps.length ? "Overlap" : undefined}
      />
      {data ? (
        <ListGroup>
          {data.overlaps
            .slice(0, rowCount)
            .map(({ shiftId, person: { userId, name }, interval }) => (
              <ListRow
                key={shiftId}
                leading={<Avatar userId={userId} name={name} />}
                title={name}
                value={formatTimeRange(interval, display)}
                trailing={null}
                onPress={
                  userId ? () => navigation.navigate("MemberProfile", { userId }) : undefined
                }
              />
            ))}
          {data.overlaps.length === 0 && (
            <Text color="muted" className="p-3">
              Nobody else works at this time.
            </Text>
          )}
          {data.overlaps.length > rowCount && (
            <Button
              variant="ghost"
              label={`Show more (${data.overlaps.length - rowCount})`}
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListGroup>
      ) : (
        <SectionPlaceholder error={error} />
      )}
    </View>
  );
}
