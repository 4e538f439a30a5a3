export { ActionSheet, type SheetAction } from "./ActionSheet";
export { AuthenticatedImage } from "./AuthenticatedImage";
export { Avatar, AvatarStack, type Person } from "./Avatar";
export { Badge } from "./Badge";
export { Banner } from "./Banner";
export { Button } from "./Button";
export { Card } from "./Card";
export { Chip } from "./Chip";
export { CountBadge } from "./CountBadge";
export { Fab, FAB_CLEARANCE } from "./Fab";
export { Field } from "./Field";
export { FormSheet } from "./FormSheet";
export { Gradient } from "./Gradient";
export { Icon, IconCircle } from "./Icon";
export { IconButton } from "./IconButton";
export { Divider, ListGroup, ListRow } from "./ListRow";
export { PeriodStepper } from "./PeriodStepper";
export { DateField, SelectField, TimeField } from "./pickers/fields";
export { OptionPicker } from "./pickers/OptionPicker";
export { RadioChips } from "./RadioChips";
export { Screen } from "./Screen";
export { SearchList } from "./SearchList";
export { LabeledDivider, Section, SectionLabel } from "./SectionLabel";
export { SegmentedTabs } from "./SegmentedTabs";
export { Sheet } from "./Sheet";
export {
  EmptySection,
  EmptyState,
  ErrorState,
  LoadingState,
  NotAllowedState,
  QueryState,
} from "./states";
export { SwitchRow } from "./SwitchRow";
export { Text } from "./Text";
export { FormTextField, TextField } from "./TextField";
export { TogglePressable } from "./TogglePressable";
export type { Tone } from "./tones";
export { VirtualList } from "./VirtualList";
