import { EmptySection } from "@/components/ui";
import { getErrorMessage, isConnectionError } from "@/lib/api/errors";

function describeState(error: unknown): string {
  if (!error) return "Loading…";
  return isConnectionError(error)
    ? "This will load when you're back online."
    : getErrorMessage(error);
}

/** Stands in for a section of the shift's details that is loading or failed to load. */
export function SectionPlaceholder({ error }: { error: unknown }) {
  return <EmptySection message={describeState(error)} />;
}
