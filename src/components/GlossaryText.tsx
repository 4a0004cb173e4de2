import { useMemo, useState } from 'react';
import { Text as NativeText } from 'react-native';

import { type GlossaryEntry, splitByGlossary } from '~/domain/glossary';
import { useGlossary } from '~/hooks/useGlossary';
import { useHyphenator } from '~/i18n/hyphenatorContext';

import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

interface GlossaryTextProps {
  text: string;
  /** Text further up on the screen, whose terms are not linked a second time. */
  precedingText?: string;
}

/** A paragraph whose technical terms open their definition. */
export function GlossaryText({ text, precedingText }: GlossaryTextProps) {
  const { data: glossary } = useGlossary();
  const hyphenate = useHyphenator();
  const [openEntry, setOpenEntry] = useState<GlossaryEntry | null>(null);
  const segments = useMemo(
    () => (glossary ? splitByGlossary(glossary, text, precedingText) : [{ text, entry: null }]),
    [glossary, text, precedingText],
  );
  return (
    <>
      <Text variant="paragraph" color="textSecondary">
        {segments.map(({ text: segmentText, entry }, index) =>
          entry ? (
            <NativeText
              key={index}
              role="link"
              onPress={() => setOpenEntry(entry)}
              className="text-primary underline decoration-dotted"
            >
              {hyphenate(segmentText)}
            </NativeText>
          ) : (
            segmentText
          ),
        )}
      </Text>
      {openEntry && (
        <Sheet title={openEntry.term} onClose={() => setOpenEntry(null)}>
          <Text variant="paragraph" color="textSecondary" className="px-4 pb-2">
            {openEntry.definition}
          </Text>
        </Sheet>
      )}
    </>
  );
}
