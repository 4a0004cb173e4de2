import { insertOwnList } from '~/db/user/ownLists';
import { useAdapters } from '~/hooks/useAdapters';
import { useUserWrite } from '~/hooks/useUserWrite';

/** Returns a function that stores a new list and resolves with its id, or with null on failure. */
export function useCreateList(): (name: string, speciesIds: number[]) => Promise<string | null> {
  const { createUuid, getCurrentTime } = useAdapters();
  const write = useUserWrite();
  return async (name, speciesIds) => {
    const list = { id: createUuid(), name, speciesIds, createdAt: getCurrentTime().toISOString() };
    const isSaved = await write((connection) => insertOwnList(connection, list));
    return isSaved ? list.id : null;
  };
}
