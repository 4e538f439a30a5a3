import type { FlashListProps } from "@shopify/flash-list";
import Search from "lucide-react-native/icons/search";
import { useBottomInset } from "@/hooks/useBottomInset";
import { Divider } from "./ListRow";
import { TextField } from "./TextField";
import { VirtualList } from "./VirtualList";

interface SearchListProps<Item> extends FlashListProps<Item> {
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

/** A search field above its results. It fills a screen that does not scroll. */
export function SearchList<Item>({
  searchLabel,
  searchText,
  onSearchTextChange,
  ...listProps
}: SearchListProps<Item>) {
  const bottomInset = useBottomInset();
  return (
    <>
      <TextField
        label={searchLabel}
        icon={Search}
        autoCorrect={false}
        enterKeyHint="search"
        value={searchText}
        onChangeText={onSearchTextChange}
        className="px-4 pb-2 pt-4"
      />
      <VirtualList
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 8 }}
        {...listProps}
      />
    </>
  );
}
