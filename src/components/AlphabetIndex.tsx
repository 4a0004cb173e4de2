import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { getFirstIndexesByInitial } from '~/domain/search/sortByName';

import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

const LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');

interface AlphabetIndexProps {
  /** The names by which the list is sorted, in its order. */
  names: string[];
  onJump: (index: number) => void;
}

/** A header button that opens a grid of letters. A side rail could not give each letter 44 pt. */
export function AlphabetIndex({ names, onJump }: AlphabetIndexProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function jumpToIndex(index: number) {
    setIsOpen(false);
    onJump(index);
    AccessibilityInfo.announceForAccessibility(names[index]);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('species.alphabet.title')}
        onPress={() => setIsOpen(true)}
        className="min-h-11 min-w-11 items-center justify-center px-2 active:opacity-60"
      >
        <Text variant="labelStrong" color="primary">
          {t('species.alphabet.button')}
        </Text>
      </Pressable>
      {isOpen && (
        <Sheet title={t('species.alphabet.title')} onClose={() => setIsOpen(false)}>
          <LetterGrid names={names} onJump={jumpToIndex} />
        </Sheet>
      )}
    </>
  );
}

function LetterGrid({ names, onJump }: AlphabetIndexProps) {
  const indexesByInitial = getFirstIndexesByInitial(names);
  return (
    <View className="flex-row flex-wrap px-3">
      {LETTERS.map((letter) => {
        const index = indexesByInitial.get(letter);
        return (
          <Pressable
            key={letter}
            role="button"
            aria-label={letter}
            disabled={index === undefined}
            onPress={() => onJump(index!)}
            className="w-[16.6%] p-1 active:opacity-60"
          >
            <View
              className={clsx(
                'min-h-12 items-center justify-center rounded-field bg-fieldFill',
                index === undefined && 'opacity-30',
              )}
            >
              <Text variant="headline">{letter}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
