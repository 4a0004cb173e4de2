import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlphabetIndex } from '~/components/AlphabetIndex';
import { NoMatchMessage } from '~/components/NoMatchMessage';
import { SearchDock } from '~/components/SearchDock';
import { SearchResultList } from '~/components/SearchResultList';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import type { GlossaryEntry } from '~/domain/glossary';
import { searchItems } from '~/domain/search/searchItems';
import { useGlossarySearchIndex } from '~/hooks/useGlossary';

export function GlossaryScreen() {
  const { t } = useTranslation();
  const glossaryQuery = useGlossarySearchIndex();
  const searchIndex = glossaryQuery.data;
  const listRef = useRef<FlashListRef<GlossaryEntry>>(null);
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () => (searchIndex ? searchItems(searchIndex, query).map(({ item }) => item) : []),
    [searchIndex, query],
  );

  return (
    <Screen>
      <NavigationBar
        title={t('species.glossary.title')}
        trailing={
          query.trim() === '' && (
            <AlphabetIndex
              names={entries.map(({ term }) => term)}
              onJump={(index) => void listRef.current?.scrollToIndex({ index, animated: false })}
            />
          )
        }
      />
      <QueryView query={glossaryQuery}>
        {() =>
          entries.length === 0 ? (
            <NoMatchMessage
              title={t('species.glossary.noMatch')}
              message={t('species.glossary.noMatchMessage')}
              onClearSearch={() => setQuery('')}
            />
          ) : (
            <SearchResultList
              listRef={listRef}
              data={entries}
              keyExtractor={({ code }) => code}
              renderItem={({ item }) => <GlossaryRow entry={item} />}
            />
          )
        }
      </QueryView>
      <SearchDock label={t('species.glossary.search')} value={query} onChangeText={setQuery} />
    </Screen>
  );
}

function GlossaryRow({ entry }: { entry: GlossaryEntry }) {
  return (
    <View accessible className="ml-4 gap-0.5 border-b border-divider py-3 pr-4">
      <Text variant="headline">{entry.term}</Text>
      <Text color="textSecondary">{entry.definition}</Text>
    </View>
  );
}
