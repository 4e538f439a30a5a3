import type { Interval } from "../table/geometry";
import type { GrayImage } from "./raster";

/** The runs of indices at which `profile` exceeds `threshold`. */
export function findRuns(profile: ArrayLike<number>, threshold: number): Interval[] {
  const runs: Interval[] = [];
  for (let index = 0; index < profile.length; index++) {
    if (profile[index]! <= threshold) continue;
    const last = runs.at(-1);
    if (last?.end === index) last.end++;
    else runs.push({ start: index, end: index + 1 });
  }
  return runs;
}

/**
 * The rows of the text line that crosses the middle of `patch`. It uses horizontal gradients, to
 * which horizontal rules add nothing and vertical rules add only a constant.
 */
export function findTextBand({ width, height, pixels }: GrayImage): Interval {
  const profile = new Float64Array(height);
  for (let y = 0; y < height; y++) {
    let energy = 0;
    for (let index = y * width + 2; index < (y + 1) * width; index++) {
      energy += Math.abs(pixels[index]! - pixels[index - 2]!);
    }
    profile[y] = energy;
  }
  const middleStart = Math.floor(height * 0.4);
  const peak = Math.max(...profile.subarray(middleStart, Math.ceil(height * 0.6)));
  const peakIndex = profile.indexOf(peak, middleStart);
  const floor = Math.min(...profile);
  const runs = findRuns(profile, floor + 0.2 * (peak - floor));
  return runs.find((run) => run.end > peakIndex) ?? { start: 0, end: height };
}
