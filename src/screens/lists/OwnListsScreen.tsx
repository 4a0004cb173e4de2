import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { StatusMessage } from '~/components/ui/StatusMessage';
import type { OwnList } from '~/domain/ownList';
import { useOwnLists } from '~/hooks/useOwnLists';
import { usePush } from '~/navigation/routes';

import { ActionRow } from './ActionRow';
import { CopyLevelSheet } from './CopyLevelSheet';
import { type ListDraft, NewListSheet } from './NewListSheet';
import { OwnListRow } from './OwnListRow';

export function OwnListsScreen() {
  const { t } = useTranslation();
  const push = usePush();
  const listsQuery = useOwnLists();
  const [isChoosingLevel, setIsChoosingLevel] = useState(false);
  const [draft, setDraft] = useState<ListDraft | null>(null);
  const openList = (listId: string) => push('OwnList', { listId });

  return (
    <Screen>
      <NavigationBar title={t('lists.title')} />
      <QueryView query={listsQuery}>
        {(lists) => (
          <>
            {/* The action bar covers the divider of the last row. */}
            <ScrollView className="-mb-px" contentContainerClassName="grow">
              <ListRows lists={lists} onOpen={openList} />
              <SectionGap />
              <SectionHeader title={t('lists.otherWays')} />
              <ActionRow
                icon="copy-outline"
                label={t('lists.copyLevel')}
                detail={t('lists.copyLevelDetail')}
                onPress={() => setIsChoosingLevel(true)}
              />
              <ActionRow
                icon="download-outline"
                label={t('lists.importList')}
                detail={t('lists.importListDetail')}
                onPress={() => push('ImportList', undefined)}
              />
            </ScrollView>
            <ActionBar hasDivider>
              <Button
                icon="add"
                className="grow"
                label={t('lists.newList')}
                onPress={() => setDraft({ name: '', speciesIds: [] })}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
      {isChoosingLevel && (
        <CopyLevelSheet
          onChoose={(levelDraft) => {
            setIsChoosingLevel(false);
            setDraft(levelDraft);
          }}
          onClose={() => setIsChoosingLevel(false)}
        />
      )}
      {draft && <NewListSheet draft={draft} onCreated={openList} onClose={() => setDraft(null)} />}
    </Screen>
  );
}

function ListRows({ lists, onOpen }: { lists: OwnList[]; onOpen: (listId: string) => void }) {
  const { t } = useTranslation();
  if (lists.length > 0) {
    return lists.map((list) => (
      <OwnListRow key={list.id} list={list} onPress={() => onOpen(list.id)} />
    ));
  }
  return (
    <View className="grow">
      <StatusMessage
        icon="bookmarks-outline"
        title={t('lists.emptyTitle')}
        message={t('lists.emptyMessage')}
      />
    </View>
  );
}
