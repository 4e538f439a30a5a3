import type { PrintableDocument } from "./print";

const CONTAINER_ID = "print-view";

// The app's fixed-height, clipped body would cut the document off after one page.
const PAGE_CSS = `
  html, body { height: auto; overflow: visible; background: none; color-scheme: light; }
  body > :not(#${CONTAINER_ID}) { display: none !important; }
  #${CONTAINER_ID} { display: block !important; }
`;

function removePrintView() {
  document.getElementById(CONTAINER_ID)?.remove();
}

/** Adds the document to the page for print media only, and opens the browser's print dialog. */
export async function printDocument({ css, bodyHtml }: PrintableDocument): Promise<void> {
  removePrintView();
  document.body.insertAdjacentHTML(
    "beforeend",
    `<div id="${CONTAINER_ID}" hidden><style media="print">${PAGE_CSS}${css}</style>${bodyHtml}</div>`,
  );
  window.print();
  // Phone browsers can fire `afterprint` before the preview is rendered, so wait for user input.
  for (const eventName of ["pointerdown", "keydown"]) {
    window.addEventListener(eventName, removePrintView, { capture: true, once: true });
  }
}
