import { useCallback, useState } from "react";

/** A set in state, and a function that adds an absent value or removes a present one. */
export function useToggleSet<Value>() {
  const [values, setValues] = useState<ReadonlySet<Value>>(new Set());
  const toggleValue = useCallback((value: Value) => {
    setValues((current) => {
      const next = new Set(current);
      if (!next.delete(value)) next.add(value);
      return next;
    });
  }, []);
  return [values, toggleValue] as const;
}
