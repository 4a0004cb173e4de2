import { create } from 'zustand';

/** By species id, note texts that are not committed yet. They outlive the portrait if a write fails. */
export const useNoteDraftStore = create<Partial<Record<number, string>>>(() => ({}));

export function getNoteDraft(speciesId: number): string | undefined {
  return useNoteDraftStore.getState()[speciesId];
}

export function setNoteDraft(speciesId: number, text: string | undefined): void {
  useNoteDraftStore.setState({ [speciesId]: text });
}
