import { MAX_ROLE_LABEL_LENGTH } from "@rotapin/core/limits";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Tag from "lucide-react-native/icons/tag";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Icon, OptionPicker, TextField } from "@/components/ui";
import { useRoleLabels } from "@/lib/queries/shifts";
import type { ShiftFormControl } from "./ShiftTimeFields";

/** Takes a new role as text, or one that the team has used from a list. */
export function RoleField({ control }: { control: ShiftFormControl }) {
  const { data: roleLabels = [] } = useRoleLabels();
  const { field, fieldState } = useController({ control, name: "roleLabel" });

  const picker = roleLabels.length > 0 && (
    <View className="-mr-[13px]">
      <OptionPicker<string | null>
        label="Used before"
        options={roleLabels.map((label) => ({ value: label, label }))}
        value={field.value}
        onChange={field.onChange}
      >
        <View className="h-11 w-11 items-center justify-center">
          <Icon icon={ChevronDown} size={18} />
        </View>
      </OptionPicker>
    </View>
  );
  return (
    <TextField
      label="Role"
      icon={Tag}
      placeholder="Optional"
      autoCapitalize="words"
      maxLength={MAX_ROLE_LABEL_LENGTH}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      trailing={picker}
    />
  );
}
