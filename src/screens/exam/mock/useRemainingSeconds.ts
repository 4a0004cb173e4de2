import { useSyncExternalStore } from 'react';

import { getRemainingSeconds, type MockExam } from '~/domain/exam/mockExam';
import { useAdapters } from '~/hooks/useAdapters';

// Well below a second, so that the display skips none.
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

export function useRemainingSeconds(exam: MockExam): number {
  const { getCurrentTime } = useAdapters();
  return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(exam, getCurrentTime()));
}
