import { Orientation, printAsync } from "expo-print";

/** US Letter in landscape, in points. The print dialog scales it to the chosen paper. */
const PAGE_SIZE = { width: 792, height: 612 };
/** iOS takes margins, in points, from this option. Android takes them from the `@page` rule. */
const PAGE_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

export interface PrintableDocument {
  css: string;
  /** Inserted as markup, so users' text in it must be escaped. */
  bodyHtml: string;
}

/** Opens the system print dialog, in landscape. */
export async function printDocument({ css, bodyHtml }: PrintableDocument): Promise<void> {
  try {
    await printAsync({
      html: `<!doctype html><meta charset="utf-8"><style>${css}</style>${bodyHtml}`,
      orientation: Orientation.landscape,
      margins: PAGE_MARGINS,
      ...PAGE_SIZE,
    });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog without printing.
    const isDismissal =
      error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
    if (!isDismissal) throw error;
  }
}
