import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import { usePush } from '~/navigation/routes';
import { useSettingsStore } from '~/stores/settingsStore';

type SessionRequest = Pick<SessionSetup, 'scope'> & Partial<SessionSetup>;

/** Returns a function that opens a species session, by default in the last mode and length. */
export function useStartSession(): (request: SessionRequest) => void {
  const push = usePush();
  return (request) => {
    const { mode, length } = useSettingsStore.getState().trainerSetup;
    push('TrainerSession', { subject: 'species', mode, length, ...request });
  };
}
