/** In bytes for a download, and in files for a verification. */
export interface TaskProgress {
  done: number;
  total: number;
  /** Null until the rate is known. */
  secondsLeft: number | null;
}

const REPORT_INTERVAL_MS = 1000;
const MIN_ESTIMATE_DURATION_MS = 2000;

export function getPercent({ done, total }: TaskProgress): number {
  return total === 0 ? 100 : Math.floor((100 * done) / total);
}

/** Returns a progress callback that adds the time left, and reports once per percent or second. */
export function createProgressTracker(
  getCurrentTime: () => Date,
  report: (progress: TaskProgress) => void,
): (done: number, total: number) => void {
  let first: { time: number; done: number; total: number } | undefined;
  let lastReport = { time: -Infinity, percent: -1 };

  return (done, total) => {
    const time = getCurrentTime().getTime();
    // The total changes if the pack is replaced on the server.
    if (first?.total !== total) first = { time, done, total };
    const elapsedMs = time - first.time;
    const hasRate = elapsedMs >= MIN_ESTIMATE_DURATION_MS && done > first.done;
    const secondsLeft = hasRate
      ? ((total - done) / (done - first.done)) * (elapsedMs / 1000)
      : null;
    const progress = { done, total, secondsLeft };
    const percent = getPercent(progress);
    if (percent === lastReport.percent && time - lastReport.time < REPORT_INTERVAL_MS) return;
    lastReport = { time, percent };
    report(progress);
  };
}
