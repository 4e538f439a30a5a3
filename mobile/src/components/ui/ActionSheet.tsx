import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { useRef } from "react";
import { Platform, View } from "react-native";
import { Icon } from "./Icon";
import { ListGroup, ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Marks the choice that is in force. */
  isCurrent?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

function CurrentMark() {
  return (
    <View role="img" aria-label="Current choice">
      <Icon icon={Check} color="accent" strokeWidth={2.5} />
    </View>
  );
}

/** A menu in a sheet. Choosing an action closes the sheet and then runs the action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const deferredAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction) {
    sheetProps.onClose();
    // iOS cannot present a picker, a share sheet or another modal until this one is dismissed.
    if (Platform.OS === "ios") deferredAction.current = action;
    else action.onPress();
  }

  function runDeferredAction() {
    deferredAction.current?.onPress();
    deferredAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismiss={runDeferredAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            disabled={action.disabled}
            trailing={action.isCurrent ? <CurrentMark /> : null}
            onPress={() => selectAction(action)}
            className="py-3"
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
