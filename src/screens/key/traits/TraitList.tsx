import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ComponentType, useDeferredValue, useEffect, useRef, useState } from 'react';

import type { Trait } from '~/domain/catalog';
import { useCatalog } from '~/hooks/useContent';
import { clearKeyScrollRequest, useKeyStore } from '~/stores/keyStore';

import { InapplicableToggle } from './InapplicableToggle';
import { TraitRow } from './TraitRow';
import { useAnswerActions } from './useAnswerActions';
import { useKeySummary } from '../useKeySummary';

const TOGGLE_ROW = 'inapplicableToggle';
type Row = Trait | typeof TOGGLE_ROW;

const getRowKey = (row: Row) => (row === TOGGLE_ROW ? row : row.code);
const getRowType = (row: Row) => (row === TOGGLE_ROW ? row : 'trait');

interface TraitListProps {
  /** Scrolls with the traits. */
  Header?: ComponentType;
  onOpenHelp: (trait: Trait) => void;
}

/** The traits of the selected category. Those that do not apply are collapsed at the end. */
export function TraitList({ Header, onOpenHelp }: TraitListProps) {
  const { traits } = useCatalog();
  // Deferred like the summary, so that rows, category and scroll request change in one render.
  const { category, scrollRequest } = useDeferredValue(useKeyStore());
  const { applicableTraits } = useKeySummary();
  const [isExpanded, setIsExpanded] = useState(false);
  const categoryTraits = traits.filter((trait) => trait.category === category);
  const inapplicableTraits = categoryTraits.filter((trait) => !applicableTraits.has(trait));
  const rows: Row[] = [
    ...categoryTraits.filter((trait) => applicableTraits.has(trait)),
    ...(inapplicableTraits.length > 0 ? ([TOGGLE_ROW] as const) : []),
    ...(isExpanded ? inapplicableTraits : []),
  ];

  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [category]);

  const requestedIndex = scrollRequest && rows.indexOf(scrollRequest.trait);
  useEffect(() => {
    if (requestedIndex === null) return;
    void listRef.current?.scrollToIndex({ index: requestedIndex, animated: false });
    clearKeyScrollRequest();
  }, [scrollRequest, requestedIndex]);

  const { toggleValue, skipSuggestion } = useAnswerActions();
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      // It would follow a trait that moves to the end of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={Header}
      renderItem={({ item }) =>
        item === TOGGLE_ROW ? (
          <InapplicableToggle
            traitCount={inapplicableTraits.length}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : (
          <TraitRow
            trait={item}
            onToggleValue={toggleValue}
            onSkip={skipSuggestion}
            onOpenHelp={onOpenHelp}
          />
        )
      }
    />
  );
}
