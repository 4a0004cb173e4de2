import { useMemo } from 'react';

import type { Trait, TraitValue } from '~/domain/catalog';
import { getChoiceCode } from '~/domain/key/keyAnswers';
import { getKeySummary } from '~/domain/key/keySummary';
import { useAdapters } from '~/hooks/useAdapters';
import { useCatalog } from '~/hooks/useContent';
import { scrollToKeyTrait, skipKeyTrait, toggleKeyChoice, useKeyStore } from '~/stores/keyStore';

interface AnswerActions {
  toggleValue: (trait: Trait, value: TraitValue) => void;
  skipSuggestion: (trait: Trait) => void;
}

/** Returns stable callbacks that change the answers and keep the relevant trait in view. */
export function useAnswerActions(): AnswerActions {
  const catalog = useCatalog();
  const { haptics } = useAdapters();
  return useMemo(() => {
    const getSummary = () => getKeySummary(catalog, useKeyStore.getState().answers);
    const getRowIndex = (trait: Trait) =>
      [...getSummary().applicableTraits]
        .filter(({ category }) => category === trait.category)
        .indexOf(trait);
    return {
      toggleValue(trait, value) {
        haptics.playSelection();
        const previousRowIndex = getRowIndex(trait);
        toggleKeyChoice(getChoiceCode(trait, value));
        // Rows above the tapped one were added or removed, which would move it out of view.
        if (getRowIndex(trait) !== previousRowIndex) scrollToKeyTrait(trait);
      },
      skipSuggestion(trait) {
        skipKeyTrait(trait);
        const { suggestedTrait } = getSummary();
        if (suggestedTrait) scrollToKeyTrait(suggestedTrait);
      },
    };
  }, [catalog, haptics]);
}
