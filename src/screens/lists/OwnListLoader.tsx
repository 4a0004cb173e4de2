import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { StatusMessage } from '~/components/ui/StatusMessage';
import type { OwnList } from '~/domain/ownList';
import { useOwnLists } from '~/hooks/useOwnLists';

interface OwnListLoaderProps {
  listId: string;
  children: (list: OwnList, otherLists: OwnList[]) => ReactNode;
}

/** The frame of a screen about one list, with its loading, error and deleted states. */
export function OwnListLoader({ listId, children }: OwnListLoaderProps) {
  const { t } = useTranslation();
  const listsQuery = useOwnLists();
  const lists = listsQuery.data ?? [];
  const list = lists.find(({ id }) => id === listId);
  const otherLists = lists.filter(({ id }) => id !== listId);
  if (list) return <Screen>{children(list, otherLists)}</Screen>;
  return (
    <Screen>
      <NavigationBar title={t('lists.title')} />
      {/* The cached lists lack a new list until they have been read again. */}
      {!(listsQuery.isFetching && listsQuery.data) && (
        <QueryView query={listsQuery}>
          {() => <StatusMessage icon="bookmark-outline" title={t('lists.missingTitle')} />}
        </QueryView>
      )}
    </Screen>
  );
}
