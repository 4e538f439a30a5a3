import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface PeriodStepperProps {
  /** A small heading above the title. */
  label?: string;
  title: string;
  /** Wraps the title in further controls. */
  renderTitle?: (title: ReactNode) => ReactNode;
  /** Completes the buttons' names, as in "Previous month". */
  periodName: string;
  canStepBack?: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({
  label,
  title,
  renderTitle,
  periodName,
  canStepBack = true,
  onStep,
}: PeriodStepperProps) {
  const titleText = (
    <Text weight="bold" aria-live="polite" className="shrink text-center text-md">
      {title}
    </Text>
  );

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        color="ink"
        label={`Previous ${periodName}`}
        disabled={!canStepBack}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 items-center">
        {!!label && (
          <Text variant="label" className="text-center">
            {label}
          </Text>
        )}
        {renderTitle ? renderTitle(titleText) : titleText}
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
