import { useNavigation } from '@react-navigation/native';

import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import { useSettingsStore } from '~/stores/settingsStore';

type SessionRequest = Pick<SessionSetup, 'scope'> & Partial<SessionSetup>;

/** Returns a function that opens a species session, by default in the last mode and length. */
export function useStartSession(): (request: SessionRequest) => void {
  const navigation = useNavigation();
  return (request) => {
    const { mode, length } = useSettingsStore.getState().trainerSetup;
    navigation.navigate('TrainerSession', { subject: 'species', mode, length, ...request });
  };
}
