// The header and the rows share these classes, which keeps their columns aligned.
export const NAME_COLUMN_CLASSES = "w-52 px-3";
export const DAY_COLUMN_CLASSES = "flex-1 border-l border-line p-1";
