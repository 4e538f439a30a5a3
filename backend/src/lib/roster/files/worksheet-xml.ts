import { strFromU8, strToU8, type Unzipped } from "fflate";
import { checkCellCount } from "./cells";

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const EMPTY_CELL_PATTERN = /<c r="[A-Z]+\d+"(?: [st]="\w+")* ?\/>/g;
const VALUE_END_PATTERN = /[^>]<\/(?:\w+:)?v>|<\/(?:\w+:)?is>/g;

/**
 * The converter builds a DOM of every tab, which takes seconds. This refuses too many filled cells
 * before that, and removes the formatted empty cells, of which a template can have a million.
 */
export function pruneWorksheets(entries: Unzipped): Unzipped {
  let cellCount = 0;
  return Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => {
      if (!WORKSHEET_PATH_PATTERN.test(path)) return [path, bytes];
      const xml = strFromU8(bytes);
      cellCount += xml.match(VALUE_END_PATTERN)?.length ?? 0;
      checkCellCount(cellCount);
      return [path, strToU8(xml.replace(EMPTY_CELL_PATTERN, ""))];
    }),
  );
}
