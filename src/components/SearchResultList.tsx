import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect } from 'react';

// FlashList would otherwise follow the first visible row to its position in the new results.
const NO_SCROLL_ANCHOR = { disabled: true };

interface SearchResultListProps<Row> extends FlashListProps<Row> {
  listRef: RefObject<FlashListRef<Row> | null>;
}

/** The list above a `SearchDock`. It returns to the top when `data` changes, so memoise `data`. */
export function SearchResultList<Row>({ listRef, ...listProps }: SearchResultListProps<Row>) {
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listRef, listProps.data]);
  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...listProps}
    />
  );
}
