import { create } from "zustand";
import { registerSignOutCleanup } from "./session-store";

interface PublishedImport {
  id: string;
  teamId: string;
  summary: string;
}

/** The import that was just published on this device, which the schedule offers to undo. */
export const usePublishedImportStore = create<{ publishedImport: PublishedImport | null }>(() => ({
  publishedImport: null,
}));

export function setPublishedImport(publishedImport: PublishedImport | null): void {
  usePublishedImportStore.setState({ publishedImport });
}

registerSignOutCleanup(() => setPublishedImport(null));
