import { create } from "zustand";
import { registerSignOutCleanup } from "./session-store";

interface PublishedImport {
  id: string;
  teamId: string;
  summary: string;
  publishedAtMs: number;
}

/** The import that was just published on this device, which the schedule offers to undo. */
export const usePublishedImportStore = create<{ publishedImport: PublishedImport | null }>(() => ({
  publishedImport: null,
}));

export function setPublishedImport(fields: Omit<PublishedImport, "publishedAtMs"> | null): void {
  const publishedImport = fields && { ...fields, publishedAtMs: Date.now() };
  usePublishedImportStore.setState({ publishedImport });
}

registerSignOutCleanup(() => setPublishedImport(null));
