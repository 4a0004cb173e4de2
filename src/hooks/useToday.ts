import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type LocalDate, toLocalDate } from '~/domain/localDate';

import { useAdapters } from './useAdapters';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(intervalId);
  };
}

/** Returns the local date, which follows midnight and a return to the foreground. */
export function useToday(): LocalDate {
  const { getCurrentTime } = useAdapters();
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(getCurrentTime()));
}
