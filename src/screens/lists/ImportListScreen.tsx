import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import type { Picks } from '~/domain/lists/importPreview';
import type { ScreenProps } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ImportPreview } from './import/ImportPreview';
import { ImportSourceForm } from './import/ImportSourceForm';
import { useListImport } from './import/useListImport';
import { type ListDraft, NewListSheet } from './NewListSheet';
import { useBackInterception, useConfirmDiscard } from './useBackInterception';

export function ImportListScreen({ navigation }: ScreenProps<'ImportList'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const confirmDiscard = useConfirmDiscard();
  const { state, importText, importFile, resetImport } = useListImport();
  const [text, setText] = useState('');
  const [picks, setPicks] = useState<Picks>(new Map());
  const [draft, setDraft] = useState<ListDraft | null>(null);

  // Back leads from the preview to the source, where the pasted text can be corrected.
  useBackInterception(state.stage !== 'source' || text.trim() !== '', async () => {
    if (state.stage === 'source') return confirmDiscard();
    if (picks.size === 0 || (await confirmDiscard())) {
      setPicks(new Map());
      resetImport();
    }
    return false;
  });

  const title = t(state.stage === 'preview' ? 'lists.import.previewTitle' : 'lists.importList');
  return (
    <Screen>
      <NavigationBar title={isLargeText ? t('lists.importListShort') : title} />
      {state.stage === 'source' && (
        <ImportSourceForm
          text={text}
          failure={state.failure}
          onChangeText={setText}
          onSubmitText={() => importText(text)}
          onChooseFile={importFile}
        />
      )}
      {state.stage === 'checking' && (
        <View className="grow justify-center gap-4 px-8">
          <Text variant="headline" className="text-center">
            {t('lists.import.checking')}
          </Text>
          <ProgressBar label={t('lists.import.checking')} fraction={state.fraction} />
          <Button variant="text" label={t('common.cancel')} onPress={resetImport} />
        </View>
      )}
      {state.stage === 'preview' && (
        <ImportPreview
          rows={state.rows}
          picks={picks}
          onChangePicks={setPicks}
          onImport={(speciesIds) => setDraft({ name: state.suggestedName, speciesIds })}
        />
      )}
      {draft && (
        <NewListSheet
          draft={draft}
          onCreated={(listId) => navigation.replace('OwnList', { listId })}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
}
