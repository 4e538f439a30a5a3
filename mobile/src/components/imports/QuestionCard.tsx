import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";

interface QuestionCardProps {
  leading: ReactNode;
  title: string;
  detail: string;
  className?: string;
  /** The answers, laid out in a row that wraps. */
  children: ReactNode;
}

export function QuestionCard({ leading, title, detail, className, children }: QuestionCardProps) {
  return (
    <Card className={className}>
      <View className="flex-row items-center gap-2.5">
        {leading}
        <View className="flex-1">
          <Text variant="strong" weight="bold">
            {title}
          </Text>
          <Text variant="caption">{detail}</Text>
        </View>
      </View>
      <View className="mt-2.5 flex-row flex-wrap gap-2">{children}</View>
    </Card>
  );
}
