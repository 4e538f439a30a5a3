import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { IconButton, Text } from "@/components/ui";

interface PeriodStepperProps {
  /** A small heading above the title. */
  label?: string;
  title: string;
  /** Completes the buttons' names, as in "Previous month". */
  periodName: string;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({ label, title, periodName, onStep }: PeriodStepperProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        color="ink"
        label={`Previous ${periodName}`}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 items-center">
        {!!label && <Text variant="label">{label}</Text>}
        <Text weight="bold" aria-live="polite" className="text-center text-md">
          {title}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        color="ink"
        label={`Next ${periodName}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
