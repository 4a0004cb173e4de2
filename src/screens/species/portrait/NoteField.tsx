import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { QueryView } from '~/components/ui/QueryView';
import { TextField } from '~/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '~/domain/note';

import { useAutosavedNote } from './useAutosavedNote';

export function NoteField({ speciesId, ref }: { speciesId: number; ref: Ref<TextInput> }) {
  const { t } = useTranslation();
  const { storedQuery, draft, hasSaveFailed, setDraft, saveDraft } = useAutosavedNote(speciesId);
  return (
    <QueryView query={storedQuery}>
      {(storedText) => {
        const text = draft ?? storedText;
        return (
          <View className="px-4 pt-4">
            <TextField
              ref={ref}
              multiline
              label={t('species.note.label')}
              placeholder={t('species.note.placeholder')}
              hint={t('species.note.hint', { length: text.length, maxLength: MAX_NOTE_LENGTH })}
              error={hasSaveFailed ? t('species.note.unsaved') : undefined}
              maxLength={MAX_NOTE_LENGTH}
              value={text}
              onChangeText={setDraft}
              onBlur={saveDraft}
            />
            {hasSaveFailed && (
              <Button
                variant="text"
                className="self-start"
                label={t('common.retry')}
                onPress={saveDraft}
              />
            )}
          </View>
        );
      }}
    </QueryView>
  );
}
