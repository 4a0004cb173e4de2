import { type Control, type FieldError, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';
import {
  type FeedbackErrorCode,
  type FeedbackFormValues,
  getMessageLength,
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_LENGTH,
} from '~/services/feedback/feedbackFormSchema';

// A longer message scrolls inside its field, which then still fits above the keyboard.
const MESSAGE_FIELD_STYLE = { maxHeight: 220 };

export function FeedbackFields({ control }: { control: Control<FeedbackFormValues> }) {
  const { t } = useTranslation();
  const message = useController({ control, name: 'message' });
  const replyTo = useController({ control, name: 'replyTo' });
  const lengths = {
    length: getMessageLength(message.field.value),
    minLength: MIN_MESSAGE_LENGTH,
    maxLength: MAX_MESSAGE_LENGTH,
  };
  const translateError = (error: FieldError | undefined) =>
    error && t(`feedback.errors.${error.message as FeedbackErrorCode}`, lengths);
  const getFieldProps = ({ field, fieldState }: typeof message | typeof replyTo) => ({
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: translateError(fieldState.error),
  });

  return (
    <View className="gap-4 px-4 pb-4 pt-2">
      <Text color="textSecondary">{t('feedback.introduction')}</Text>
      <View className="gap-1.5">
        <TextField
          {...getFieldProps(message)}
          multiline
          label={t('feedback.message')}
          style={MESSAGE_FIELD_STYLE}
        />
        {/* Not the field's hint, which a screen reader would announce after each character. */}
        {!message.fieldState.error && (
          <Text
            variant="caption"
            color={lengths.length > MAX_MESSAGE_LENGTH ? 'danger' : 'textMuted'}
          >
            {t('feedback.messageLength', lengths)}
          </Text>
        )}
      </View>
      <TextField
        {...getFieldProps(replyTo)}
        label={t('feedback.replyTo')}
        hint={t('feedback.replyToHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </View>
  );
}
