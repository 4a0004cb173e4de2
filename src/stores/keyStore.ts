import { create } from 'zustand';

import type { Organ, Trait } from '~/domain/catalog';
import { EMPTY_ANSWERS, type KeyAnswers, skipTrait, toggleChoice } from '~/domain/key/keyAnswers';

interface KeyState {
  answers: KeyAnswers;
  category: Organ;
  /** The trait to scroll to. Each request is a new object, so a repeated one scrolls again. */
  scrollRequest: { trait: Trait } | null;
}

export const useKeyStore = create<KeyState>(() => ({
  answers: EMPTY_ANSWERS,
  category: 'flower',
  scrollRequest: null,
}));

export function setKeyAnswers(answers: KeyAnswers): void {
  useKeyStore.setState({ answers });
}

export function toggleKeyChoice(choiceCode: string): void {
  setKeyAnswers(toggleChoice(useKeyStore.getState().answers, choiceCode));
}

export function skipKeyTrait(trait: Trait): void {
  setKeyAnswers(skipTrait(useKeyStore.getState().answers, trait));
}

export function selectKeyCategory(category: Organ): void {
  useKeyStore.setState({ category, scrollRequest: null });
}

export function scrollToKeyTrait(trait: Trait): void {
  useKeyStore.setState({ category: trait.category, scrollRequest: { trait } });
}

export function clearKeyScrollRequest(): void {
  useKeyStore.setState({ scrollRequest: null });
}
