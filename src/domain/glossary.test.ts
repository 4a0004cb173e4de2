import fc from 'fast-check';

import { createGlossary, splitByGlossary } from './glossary';

const createEntry = (term, ...forms) => ({ code: term, term, forms, definition: '' });
const glossary = createGlossary([
  createEntry('Ähre', 'Ähren'),
  createEntry('umbel', 'umbels'),
  createEntry('compound umbel'),
  createEntry('two-lipped'),
]);

function findLinks(text, precedingText?) {
  return splitByGlossary(glossary, text, precedingText)
    .filter(({ entry }) => entry)
    .map((segment) => [segment.text, segment.entry.term]);
}

it('links an inflected form in any case', () => {
  expect(findLinks('ÄHREN lang')).toEqual([['ÄHREN', 'Ähre']]);
});

it('links only the first occurrence of an entry', () => {
  expect(findLinks('Umbels flat; each umbel stalked')).toEqual([['Umbels', 'umbel']]);
});

it('does not link an entry that the preceding text contains', () => {
  expect(findLinks('The umbel is flat', 'Flowers in umbels')).toEqual([]);
});

it('links whole words only', () => {
  expect(findLinks('Die Fähre, ein Ährengras, an umbellifer')).toEqual([]);
});

it('prefers the longest term', () => {
  expect(findLinks('A compound umbel')).toEqual([['compound umbel', 'compound umbel']]);
});

it('links a hyphenated term', () => {
  expect(findLinks('Corolla two-lipped.')).toEqual([['two-lipped', 'two-lipped']]);
});

it('returns segments that concatenate to the text', () => {
  const fragment = fc.oneof(fc.constantFrom('umbel', 'compound', 'Ähre', ' ', '-'), fc.string());
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join('');

      expect(
        splitByGlossary(glossary, text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
