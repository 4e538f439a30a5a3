import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";
import { Icon, OptionPicker, Text } from "@/components/ui";
import { useMembers } from "@/lib/queries/teams";

interface MemberPickerProps {
  printedName: string;
  /** Null is "leave unassigned"; undefined is unanswered. */
  memberId: string | null | undefined;
  placeholder?: string;
  onChange: (memberId: string | null) => void;
  className?: string;
}

export function formatNameQuestion(printedName: string): string {
  return printedName ? `Who is “${printedName}”?` : "Whose shifts are these?";
}

/** Chooses the member whom a printed name stands for. */
export function MemberPicker({
  printedName,
  memberId,
  placeholder = "Choose member",
  onChange,
  className,
}: MemberPickerProps) {
  const { data: members = [] } = useMembers();
  const options = [
    ...members.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
    { value: null, label: "Unassigned" },
  ];
  return (
    <View className={className}>
      <OptionPicker
        label={formatNameQuestion(printedName)}
        placeholder={placeholder}
        options={options}
        value={memberId}
        onChange={onChange}
      >
        <View className="min-h-11 min-w-32 flex-row items-center justify-center gap-1.5 rounded-2xl bg-primary-soft px-2 py-2">
          <Text variant="strong" color="accent" numberOfLines={1} className="shrink">
            {options.find(({ value }) => value === memberId)?.label ?? placeholder}
          </Text>
          <Icon icon={ChevronDown} color="accent" size={16} />
        </View>
      </OptionPicker>
    </View>
  );
}
