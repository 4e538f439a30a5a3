import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  error?: string;
  /** Help text, shown while there is no error. */
  hint?: string;
  className?: string;
}

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={mergeClasses("gap-1.5", className)}>
      <Text variant="label" className="px-0.5">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" className="px-0.5">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" className="px-0.5">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FieldBoxProps {
  icon?: LucideIcon;
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box of an input. */
export function FieldBox({ icon, isInvalid, isFocused = false, children }: FieldBoxProps) {
  return (
    <View
      className={mergeClasses(
        "min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border border-line-strong bg-surface px-3.5 py-px",
        // The padding shrinks as the border grows, so the content does not move.
        isFocused && "border-2 border-primary px-[13px] py-0",
        isInvalid && "border-danger",
      )}
    >
      {icon && <Icon icon={icon} />}
      {children}
    </View>
  );
}

/** The current value of a picker field, or `placeholder` when it has none. */
export function FieldValue({ text, placeholder }: { text?: string; placeholder: string }) {
  return (
    <Text color={text ? "ink" : "muted"} numberOfLines={1} className="flex-1 text-md">
      {text || placeholder}
    </Text>
  );
}
