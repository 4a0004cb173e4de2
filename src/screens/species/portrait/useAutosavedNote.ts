import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { readNote, writeNote } from '~/db/user/notes';
import { useAdapters } from '~/hooks/useAdapters';
import { USER_QUERY_KEY, useUserQuery } from '~/hooks/useUserQuery';
import { useUserWrite } from '~/hooks/useUserWrite';
import { getNoteDraft, setNoteDraft, useNoteDraftStore } from '~/stores/noteDraftStore';

const DEBOUNCE_MS = 600;

/** A species' note. Edits are written after a debounce, on unmount and on leaving the foreground. */
export function useAutosavedNote(speciesId: number) {
  const { getCurrentTime } = useAdapters();
  const queryClient = useQueryClient();
  const write = useUserWrite();
  const storedQuery = useUserQuery(['note', speciesId], (connection) =>
    readNote(connection, speciesId),
  );
  const draft = useNoteDraftStore((drafts) => drafts[speciesId]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const saveDraft = useCallback(async () => {
    const text = getNoteDraft(speciesId);
    if (text === undefined) return;
    const isSaved = await write((connection) =>
      writeNote(connection, speciesId, text, getCurrentTime()),
    );
    setHasSaveFailed(!isSaved);
    if (!isSaved) return;
    // Without this, the field would show the previous text until the query has refetched.
    queryClient.setQueryData([USER_QUERY_KEY, 'note', speciesId], text);
    if (getNoteDraft(speciesId) === text) setNoteDraft(speciesId, undefined);
  }, [speciesId, write, getCurrentTime, queryClient]);

  useEffect(() => {
    if (draft === undefined) return;
    const timeoutId = setTimeout(saveDraft, DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [draft, saveDraft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveDraft);
    return () => {
      subscription.remove();
      void saveDraft();
    };
  }, [saveDraft]);

  const setDraft = (text: string) => setNoteDraft(speciesId, text);
  return { storedQuery, draft, hasSaveFailed, setDraft, saveDraft };
}
