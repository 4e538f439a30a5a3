import type { PageRegion } from "@rotapin/core/schemas/roster";

export function getPagePath(importId: string, pageIndex: number): string {
  return `/imports/${importId}/pages/${pageIndex}`;
}

/** `margin` extends the crop on every side, as a fraction of the region's size. */
export function getCropPath(importId: string, region: PageRegion, margin = 0): string {
  const query = new URLSearchParams({
    left: (region.left - region.width * margin).toFixed(4),
    top: (region.top - region.height * margin).toFixed(4),
    width: (region.width * (1 + 2 * margin)).toFixed(4),
    height: (region.height * (1 + 2 * margin)).toFixed(4),
  });
  return `${getPagePath(importId, region.pageIndex)}/crop?${query}`;
}
