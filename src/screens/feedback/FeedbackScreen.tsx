import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '~/components/ui/NavigationBar';
import { Screen } from '~/components/ui/Screen';
import { useAdapters } from '~/hooks/useAdapters';
import { useInstalledPack } from '~/hooks/useContent';
import type { ScreenProps } from '~/navigation/routes';
import { getDraftKey, readDraft } from '~/services/feedback/feedbackDraft';
import { useIsLargeText } from '~/theme/largeTextContext';

import { FeedbackForm } from './FeedbackForm';

export function FeedbackScreen({ route: { params } }: ScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { settingsStorage } = useAdapters();
  const { catalog, manifest } = useInstalledPack();
  const { speciesId } = params;
  const species = speciesId === undefined ? undefined : catalog.speciesById.get(speciesId);
  const draftKey = getDraftKey(speciesId);
  const draftQuery = useQuery({
    queryKey: [draftKey],
    queryFn: () => readDraft(settingsStorage, draftKey),
    // The form changes the stored draft, so a cached one would be out of date on the next visit.
    gcTime: 0,
  });
  const initialMessage = species
    ? t('feedback.reportPrefix', { name: species.scientificName, version: manifest.version })
    : '';

  return (
    <Screen>
      <NavigationBar
        title={t(species && !isLargeText ? 'feedback.reportTitle' : 'feedback.title')}
      />
      {!draftQuery.isPending && (
        <FeedbackForm
          draftKey={draftKey}
          draft={draftQuery.data ?? null}
          initialMessage={initialMessage}
        />
      )}
    </Screen>
  );
}
