import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { TextField } from '~/components/ui/TextField';
import {
  createListNameSchema,
  type ListNameError,
  MAX_LIST_NAME_LENGTH,
  type OwnList,
} from '~/domain/ownList';

interface ListNameFormProps {
  /** The lists whose names are taken. */
  otherLists: OwnList[];
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
}

export function ListNameForm(props: ListNameFormProps) {
  const { otherLists, initialName = '', submitLabel, onSubmit } = props;
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: yupResolver(createListNameSchema(otherLists)),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const errorCode = fieldState.error?.message as ListNameError | undefined;

  // A ref, because two taps in one frame both see the form's `isSubmitting` as false.
  const isSubmitting = useRef(false);
  const submitName = async () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await handleSubmit(({ name }) => onSubmit(name))();
    isSubmitting.current = false;
  };

  return (
    <View className="gap-4 px-4 pt-2">
      <TextField
        autoFocus
        label={t('lists.name')}
        placeholder={t('lists.namePlaceholder')}
        enterKeyHint="done"
        submitBehavior="submit"
        value={field.value}
        error={errorCode && t(`lists.nameErrors.${errorCode}`, { maxLength: MAX_LIST_NAME_LENGTH })}
        onChangeText={field.onChange}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} onPress={submitName} />
    </View>
  );
}
