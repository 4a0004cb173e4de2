import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { FormScrollView } from '~/components/ui/FormScrollView';
import { SectionGap } from '~/components/ui/Section';
import { enqueueFeedback } from '~/db/user/outbox';
import { useAdapters } from '~/hooks/useAdapters';
import { useUserWrite } from '~/hooks/useUserWrite';
import { writeDraft } from '~/services/feedback/feedbackDraft';
import {
  createFeedbackFormSchema,
  type FeedbackFormValues,
} from '~/services/feedback/feedbackFormSchema';
import { showToast } from '~/stores/toastStore';

import { FeedbackFields } from './FeedbackFields';
import { Outbox } from './Outbox';

interface FeedbackFormProps {
  draftKey: string;
  draft: FeedbackFormValues | null;
  /** The text that the message starts with if there is no draft. */
  initialMessage: string;
}

export function FeedbackForm({ draftKey, draft, initialMessage }: FeedbackFormProps) {
  const { t } = useTranslation();
  const { settingsStorage, createUuid, getCurrentTime } = useAdapters();
  const write = useUserWrite();
  // Chosen before submitting, so that both taps of a double tap store the same entry.
  const [id, setId] = useState(() => createUuid());
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: yupResolver(createFeedbackFormSchema(initialMessage)),
    defaultValues: draft ?? { message: initialMessage, replyTo: '' },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // `initialMessage` names the content version, so it is no draft worth keeping.
          const message = values.message === initialMessage ? '' : values.message;
          void writeDraft(settingsStorage, draftKey, { ...values, message });
        },
      }),
    [subscribe, settingsStorage, draftKey, initialMessage],
  );

  async function submitFeedback({ message, replyTo }: FeedbackFormValues) {
    const createdAt = getCurrentTime().toISOString();
    const isCommitted = await write((connection) =>
      enqueueFeedback(connection, { id, message, replyTo: replyTo || null }, createdAt),
    );
    if (!isCommitted) return;
    Keyboard.dismiss();
    setId(createUuid());
    reset({ message: initialMessage, replyTo });
    showToast({ message: t('feedback.thanks') });
  }

  return (
    <FormScrollView
      footer={
        <ActionBar hasDivider>
          <Button
            icon="paper-plane"
            label={t('feedback.send')}
            className="grow"
            onPress={() => void handleSubmit(submitFeedback)()}
          />
        </ActionBar>
      }
    >
      <FeedbackFields control={control} />
      <SectionGap />
      <Outbox />
    </FormScrollView>
  );
}
