import { createProgressTracker } from './createProgressTracker';

/** Takes [milliseconds, done] pairs of a task of 1,000 units. */
function collectReports(samples) {
  const reports = [];
  let time = 0;
  const track = createProgressTracker(
    () => new Date(time),
    (report) => reports.push(report),
  );
  for (const [sampleTime, done] of samples) {
    time = sampleTime;
    track(done, 1000);
  }
  return reports;
}

it('estimates the time left from the work done since the resume', () => {
  const reports = collectReports([
    [0, 500],
    [10_000, 600],
  ]);

  expect(reports.at(-1).secondsLeft).toBe(40);
});

it('gives no estimate in the first two seconds', () => {
  expect(
    collectReports([
      [0, 0],
      [1999, 500],
    ]).at(-1).secondsLeft,
  ).toBeNull();
});

it('reports once per percent or second', () => {
  const reports = collectReports([
    [0, 0],
    [10, 1],
    [20, 10],
    [30, 11],
    [1020, 12],
  ]);

  expect(reports.map(({ done }) => done)).toEqual([0, 10, 12]);
});
