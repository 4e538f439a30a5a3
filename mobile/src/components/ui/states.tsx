import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { getErrorMessage, hasErrorStatus, isConnectionError } from "@/lib/api/errors";
import { mergeClasses } from "@/lib/class-names";
import { useColors } from "@/theme/colors";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconCircle } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./tones";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  const { isShort } = useWindowLayout();
  return (
    // A list cannot center its empty component, so every empty state is offset from the top instead.
    <View
      className={mergeClasses(
        "w-full max-w-[288px] items-center gap-1.5 self-center pb-8",
        isShort ? "pt-4" : "pt-14",
      )}
    >
      <IconCircle icon={icon} tone={tone} size={isShort ? 48 : 72} />
      <Text role="heading" aria-level={2} variant="title" className="mt-2.5 text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      {!!children && <View className="mt-3.5 gap-2 self-stretch">{children}</View>}
    </View>
  );
}

/** Takes the place of a section's list while the list has no rows. */
export function EmptySection({ message }: { message: string }) {
  return (
    <Card>
      <Text color="muted">{message}</Text>
    </Card>
  );
}

export function NotAllowedState({ message }: { message: string }) {
  return <EmptyState icon={Lock} title="Not allowed" message={message} />;
}

export function LoadingState() {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const content: EmptyStateProps = isConnectionError(error)
    ? {
        icon: CloudOff,
        tone: "warning",
        title: "Can't connect",
        message: "This will load as soon as you're back online.",
      }
    : {
        icon: CircleAlert,
        tone: "danger",
        title: "Couldn't load this",
        message: getErrorMessage(error),
      };
  return (
    <EmptyState {...content}>
      {!hasErrorStatus(error, 403, 404) && (
        <Button variant="soft" label="Try again" onPress={() => onRetry()} />
      )}
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even after a failed refetch, and otherwise its error or a spinner. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
