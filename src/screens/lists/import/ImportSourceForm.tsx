import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/settings/Notice';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { FormScrollView } from '~/components/ui/FormScrollView';
import { SectionGap } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '~/domain/lists/importLimits';

import { ActionRow } from '../ActionRow';
import type { ImportFailure } from './useListImport';

const LIMITS = { maxMegabytes: MAX_IMPORT_MEGABYTES, maxRowCount: MAX_IMPORT_ROW_COUNT };
// The field scrolls from here on, so that a long paste does not push its error out of view.
const MAX_FIELD_HEIGHT = 220;

interface ImportSourceFormProps {
  text: string;
  failure?: ImportFailure;
  onChangeText: (text: string) => void;
  onSubmitText: () => void;
  onChooseFile: () => void;
}

export function ImportSourceForm(props: ImportSourceFormProps) {
  const { text, failure, onChangeText, onSubmitText, onChooseFile } = props;
  const { t } = useTranslation();
  const errorMessage = failure && t(`lists.import.errors.${failure.code}`, LIMITS);
  const footer = (
    <ActionBar hasDivider>
      <Button
        className="grow"
        label={t('lists.import.check')}
        isDisabled={text.trim() === ''}
        onPress={onSubmitText}
      />
    </ActionBar>
  );
  return (
    <FormScrollView footer={footer}>
      {errorMessage && failure.source === 'file' ? (
        <Notice tone="danger" title={t('lists.import.fileRefused')} message={errorMessage} />
      ) : (
        <Text color="textSecondary" className="px-4 py-3">
          {t('lists.import.introduction')}
        </Text>
      )}
      <ActionRow
        icon="document-text-outline"
        label={t('lists.import.chooseFile')}
        detail={t('lists.import.chooseFileDetail', LIMITS)}
        onPress={onChooseFile}
      />
      <SectionGap />
      <View className="p-4">
        <TextField
          multiline
          label={t('lists.import.text')}
          placeholder={t('lists.import.textPlaceholder')}
          hint={t('lists.import.textHint')}
          error={failure?.source === 'text' ? errorMessage : undefined}
          autoCorrect={false}
          spellCheck={false}
          style={{ maxHeight: MAX_FIELD_HEIGHT }}
          value={text}
          onChangeText={onChangeText}
        />
      </View>
    </FormScrollView>
  );
}
