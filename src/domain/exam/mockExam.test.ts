import { formatDuration, getRemainingSeconds, scoreMockExam } from './mockExam';

const format = {
  timeLimitSeconds: 1800,
  speciesPoints: 2,
  familyPoints: 0.5,
  passPercent: 80,
  distinctionPercent: 90,
};

it.each([
  [39.5, 'failed'],
  [40, 'passed'],
  [44.5, 'passed'],
  [45, 'distinction'],
])('rates %d of 50 points as %s', (points, expectedVerdict) => {
  expect(scoreMockExam(format, { points, gradedCount: 20 }).verdict).toBe(expectedVerdict);
});

it('does not pass an exam without a graded question', () => {
  expect(scoreMockExam(format, { points: 0, gradedCount: 0 }).verdict).toBe('failed');
});

it.each([
  ['within the limit', '10:10:30', 1170],
  ['past the limit', '12:00:00', 0],
  ['before the start', '09:00:00', 1800],
])('computes the remaining seconds for a clock %s', (_, time, expectedSeconds) => {
  const exam = { format, startedAt: '2027-05-10T10:00:00.000Z' };
  expect(getRemainingSeconds(exam, new Date(`2027-05-10T${time}Z`))).toBe(expectedSeconds);
});

it('formats a duration of over an hour in minutes', () => {
  expect(formatDuration(4325)).toBe('72:05');
});
