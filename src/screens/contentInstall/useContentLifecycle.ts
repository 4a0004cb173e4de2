import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAdapters } from '~/hooks/useAdapters';
import type { ContentStore } from '~/stores/contentStore';

/** Connects the installer to the launch, the foreground state, the network and the screen lock. */
export function useContentLifecycle(store: ContentStore): void {
  const { network, keepScreenAwake } = useAdapters();
  const hasPack = useStore(store, ({ pack }) => pack !== null);
  const isBusy = useStore(store, ({ phase }) => phase === 'downloading' || phase === 'verifying');

  useEffect(() => {
    store.open();
    return store.dispose;
  }, [store]);

  useEffect(() => {
    if (!hasPack) return;
    const frameId = requestAnimationFrame(store.refresh);
    return () => cancelAnimationFrame(frameId);
  }, [store, hasPack]);

  useEffect(() => {
    // The system suspends a backgrounded app's connections, which would be reported as a stall.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') store.suspend();
      if (state === 'active') store.refresh();
    });
    return () => subscription.remove();
  }, [store]);

  useEffect(() => {
    let wasOnline = true;
    return network.subscribe((isOnline) => {
      if (isOnline && !wasOnline && AppState.currentState !== 'background') store.refresh();
      wasOnline = isOnline;
    });
  }, [store, network]);

  useEffect(() => (isBusy ? keepScreenAwake() : undefined), [isBusy, keepScreenAwake]);
}
