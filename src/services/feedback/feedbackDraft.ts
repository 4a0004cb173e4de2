import type { KeyValueStorage } from '~/platform/adapters';

import type { FeedbackFormValues } from './feedbackFormSchema';

/** The report on each species has its own draft, so opening one never overwrites another. */
export function getDraftKey(speciesId: number | undefined): string {
  return `feedbackDraft:${speciesId ?? 'general'}`;
}

export async function readDraft(
  storage: KeyValueStorage,
  draftKey: string,
): Promise<FeedbackFormValues | null> {
  return JSON.parse((await storage.getItem(draftKey)) ?? 'null');
}

/** A draft whose message is empty is deleted. */
export function writeDraft(
  storage: KeyValueStorage,
  draftKey: string,
  values: FeedbackFormValues,
): Promise<void> {
  return values.message === ''
    ? storage.removeItem(draftKey)
    : storage.setItem(draftKey, JSON.stringify(values));
}
