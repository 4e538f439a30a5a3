import type { Clock } from "../../services";

const MAX_FRAMES_PER_WINDOW = 300;
const WINDOW_MS = 30_000;

/**
 * Returns a function that counts a user's frame and tells whether it is within the limit. The
 * counts are per process: the shared rate limiter would add a database write to every frame.
 */
export function createFrameLimiter(clock: Clock): (userId: string) => boolean {
  const frameCounts = new Map<string, number>();
  let windowStart = 0;
  return (userId) => {
    const now = clock.now().getTime();
    if (Math.abs(now - windowStart) >= WINDOW_MS) {
      frameCounts.clear();
      windowStart = now;
    }
    const frameCount = (frameCounts.get(userId) ?? 0) + 1;
    frameCounts.set(userId, frameCount);
    return frameCount <= MAX_FRAMES_PER_WINDOW;
  };
}
