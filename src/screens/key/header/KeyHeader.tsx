import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeTitleBar } from '~/components/ui/NavigationBar';
import { SectionGap } from '~/components/ui/Section';

import { CandidateStrip } from './CandidateStrip';
import { CategoryTabs } from './CategoryTabs';
import { ChoiceChips } from './ChoiceChips';
import { SuggestionButton } from './SuggestionButton';
import { ResetButton } from '../ResetButton';
import { useKeyLayout } from '../useKeyLayout';

/** Its height does not depend on the answers, so a tap never shifts the traits below it. */
export function KeyHeader() {
  const { t } = useTranslation();
  const { isCompact, hasCandidateStrip } = useKeyLayout();
  const suggestion = (
    <View className="shrink pr-2.5">
      <SuggestionButton />
    </View>
  );
  return (
    <View>
      <LargeTitleBar
        title={t('key.title')}
        trailing={isCompact ? <ResetButton isIconOnly /> : suggestion}
      />
      <ChoiceChips leading={isCompact && <SuggestionButton />} />
      {hasCandidateStrip && <CandidateStrip />}
      {!isCompact && <SectionGap />}
      <CategoryTabs />
    </View>
  );
}
