import { useState } from 'react';

import { Screen } from '~/components/ui/Screen';
import type { Trait } from '~/domain/catalog';

import { KeyHeader } from './header/KeyHeader';
import { ResultCountBar } from './ResultCountBar';
import { TraitHelpSheet } from './TraitHelpSheet';
import { TraitList } from './traits/TraitList';
import { useKeyLayout } from './useKeyLayout';

export function KeyScreen() {
  const { isCompact } = useKeyLayout();
  const [helpTrait, setHelpTrait] = useState<Trait | null>(null);
  return (
    <Screen>
      {!isCompact && <KeyHeader />}
      <TraitList Header={isCompact ? KeyHeader : undefined} onOpenHelp={setHelpTrait} />
      <ResultCountBar />
      {helpTrait && <TraitHelpSheet trait={helpTrait} onClose={() => setHelpTrait(null)} />}
    </Screen>
  );
}
