const PAUSE_TO_WORK_RATIO = 4;
const MAX_PAUSE_MS = 100;

/**
 * Returns a function that schedules one run of `task`. Each run is followed by a pause in
 * proportion to its duration, so a quiet process runs it at once and a busy one in larger batches.
 */
export function createPacedTask(task: () => void): () => void {
  let isScheduled = false;
  let pauseEndTime = 0;

  function runTask() {
    isScheduled = false;
    const startTime = performance.now();
    task();
    const endTime = performance.now();
    pauseEndTime = endTime + Math.min((endTime - startTime) * PAUSE_TO_WORK_RATIO, MAX_PAUSE_MS);
  }

  return () => {
    if (isScheduled) return;
    isScheduled = true;
    const delayMs = pauseEndTime - performance.now();
    if (delayMs > 0) setTimeout(runTask, delayMs);
    else setImmediate(runTask);
  };
}
