import { zodResolver } from "@hookform/resolvers/zod";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { getRemainder } from "@rotapin/core/swaps/shift-parts";
import type { Interval } from "@rotapin/core/time/intervals";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { OfflineBanner } from "@/components/offline/OfflineBanner";
import { Button, FormTextField, RadioChips, Sheet, TimeField } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useCreateRequest } from "@/lib/queries/swaps";
import {
  createCoverFormSchema,
  getDefaultCoverFields,
  resolveCoverPart,
  type CoverFields,
} from "@/lib/swaps/cover-form";
import { REQUEST_TYPE_OPTIONS } from "./request-types";
import { HalfShiftPanel, ShiftPanel } from "./ShiftPanels";

const EXTENT_OPTIONS: { value: CoverFields["extent"]; label: string }[] = [
  { value: "whole", label: "Whole shift" },
  { value: "first", label: "First part" },
  { value: "last", label: "Last part" },
];

/** Both parts of a split shift, in time order. */
function SplitPreview({ shift, part }: { shift: Shift; part: Interval }) {
  return (
    <View className={part.start === shift.start ? "flex-row gap-2" : "flex-row-reverse gap-2"}>
      <HalfShiftPanel label="Needs cover" shift={{ ...part, roleLabel: null }} />
      <HalfShiftPanel label="You keep" shift={{ ...getRemainder(shift, part), roleLabel: null }} />
    </View>
  );
}

interface CoverSheetProps {
  shift: Shift;
  isOpen: boolean;
  onClose: () => void;
  onCreated?: () => void;
}

/**
 * Asks the team to take `shift`: as a cover request, or as an open shift if it is unassigned.
 * The form keeps its values while the sheet is closed.
 */
export function CoverSheet({ shift, isOpen, onClose, onCreated }: CoverSheetProps) {
  const { timezone, requireApproval } = useCurrentTeam();
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createCoverFormSchema(shift, timezone)),
    defaultValues: getDefaultCoverFields(shift, timezone),
  });
  const { field: extent } = useController({ control, name: "extent" });
  const { field: splitTime } = useController({ control, name: "splitTime" });
  const { part, error } = resolveCoverPart(
    shift,
    { extent: extent.value, splitTime: splitTime.value },
    timezone,
  );
  const { mutate, isPending } = useCreateRequest(() => {
    onClose();
    reset();
    onCreated?.();
  });

  const type = shift.assigneeId ? "cover" : "openShift";
  const isCover = type === "cover";
  const condition = `until someone takes it${requireApproval ? " and an admin approves" : ""}`;
  const submitRequest = handleSubmit((fields) =>
    mutate({ ...fields, type, shiftId: shift.id, shiftVersion: shift.version }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={REQUEST_TYPE_OPTIONS[type].label}
      subtitle={`It stays ${isCover ? "your shift" : "unassigned"} ${condition}.`}
      footer={
        <Button
          size="large"
          label={isCover ? "Ask the team" : "Post open shift"}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={() => submitRequest()}
        />
      }
    >
      <OfflineBanner />
      {isCover && (
        <RadioChips
          label="What needs cover"
          options={EXTENT_OPTIONS}
          value={extent.value}
          onChange={extent.onChange}
        />
      )}
      {extent.value !== "whole" && (
        <TimeField
          label={extent.value === "first" ? "Cover until" : "Cover from"}
          value={splitTime.value}
          onChange={splitTime.onChange}
          error={error ?? undefined}
        />
      )}
      {part ? <SplitPreview shift={shift} part={part} /> : <ShiftPanel shift={shift} />}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="Posted in team chat with the request."
        enterKeyHint="done"
      />
    </Sheet>
  );
}
