import { FlashList, type FlashListProps } from "@shopify/flash-list";

// By default FlashList anchors its scroll offset to a row. A row that is added at the top would then
// be above the viewport, and a change of data could scroll the header away.
const POSITION_OPTIONS = { disabled: true };

/** A recycling list that is read from the top. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return <FlashList maintainVisibleContentPosition={POSITION_OPTIONS} {...props} />;
}
