import { getChoices, skipTrait } from './keyAnswers';
import { getKeySummary, summarizeKey } from './keySummary';
import { getKeyResults } from './scoring';
import { createAnswers, createKeyCatalog } from '../../../test/key/keyCatalog';

const getCodes = (traits) => [...traits].map(({ code }) => code);

describe('counts', () => {
  const catalog = createKeyCatalog(
    { color: ['yellow', 'blue'], leaves: ['opposite', 'alternate'] },
    {
      A: { color: ['yellow'], leaves: ['opposite'] },
      B: { color: ['yellow'], leaves: ['alternate'] },
      C: { color: ['blue'], leaves: ['opposite'] },
      D: {},
    },
  );
  const yellowAndOpposite = createAnswers('color.yellow', 'leaves.opposite');

  it('counts every species as a match without a choice', () => {
    expect(summarizeKey(catalog, createAnswers())).toMatchObject({ matchCount: 4, closeCount: 0 });
  });

  it('counts a species without data as a match', () => {
    expect(summarizeKey(catalog, createAnswers('color.yellow')).matchCount).toBe(3);
  });

  it('lowers the match count at the second trait', () => {
    expect(summarizeKey(catalog, yellowAndOpposite)).toMatchObject({
      matchCount: 2,
      closeCount: 2,
    });
  });

  it('lists the species that one of two traits contradicts as close', () => {
    const closeNames = getKeyResults(catalog, getChoices(catalog, yellowAndOpposite))
      .filter(({ mismatchedTraits }) => mismatchedTraits.length > 0)
      .map(({ species }) => species.scientificName);

    expect(closeNames).toEqual(['B', 'C']);
  });

  it('counts a value of a touched trait as if it replaced the selection', () => {
    const [, blue] = catalog.traits[0].values;

    expect(summarizeKey(catalog, yellowAndOpposite).remainingCounts[blue.id]).toBe(2);
  });

  it('computes one summary for each answers object', () => {
    expect(getKeySummary(catalog, yellowAndOpposite)).toBe(
      getKeySummary(catalog, yellowAndOpposite),
    );
  });
});

describe('applicable traits', () => {
  const catalog = createKeyCatalog(
    { group: ['herb', 'fern'], color: ['yellow'], sori: ['round'] },
    {
      Fern: { group: ['fern'], color: null, sori: ['round'] },
      Herb: { group: ['herb'], color: ['yellow'], sori: null },
    },
  );

  it('omits a trait that applies to no match', () => {
    const { applicableTraits } = summarizeKey(catalog, createAnswers('group.fern'));

    expect(getCodes(applicableTraits)).toEqual(['group', 'sori']);
  });

  it('keeps a touched trait that applies to no best match', () => {
    const answers = createAnswers('group.fern', 'sori.round', 'color.yellow');

    expect(getCodes(summarizeKey(catalog, answers).applicableTraits)).toContain('color');
  });
});

describe('suggestion', () => {
  const catalog = createKeyCatalog(
    { uneven: ['a', 'b'], even: ['a', 'b'], constant: ['a'] },
    {
      A: { uneven: ['a'], even: ['a'], constant: ['a'] },
      B: { uneven: ['b'], even: ['a'], constant: ['a'] },
      C: { uneven: ['b'], even: ['b'], constant: ['a'] },
      D: { uneven: ['b'], even: ['b'], constant: ['a'] },
    },
  );

  it('suggests the trait that splits the matches most evenly', () => {
    expect(summarizeKey(catalog, createAnswers()).suggestedTrait.code).toBe('even');
  });

  it('does not suggest a skipped trait', () => {
    const answers = skipTrait(createAnswers(), catalog.traits[1]);

    expect(summarizeKey(catalog, answers).suggestedTrait.code).toBe('uneven');
  });

  it('suggests nothing if no trait separates the matches', () => {
    expect(summarizeKey(catalog, createAnswers('even.b')).suggestedTrait).toBeNull();
  });

  it('compares a single match with the next best species', () => {
    expect(summarizeKey(catalog, createAnswers('uneven.a')).suggestedTrait.code).toBe('even');
  });

  it.each(['ovary_position', 'fruit_type'])('prefers a visible trait to %s in a tie', (code) => {
    const tiedCatalog = createKeyCatalog(
      { [code]: ['a', 'b'], color: ['a', 'b'] },
      { A: { [code]: ['a'], color: ['a'] }, B: { [code]: ['b'], color: ['b'] } },
    );

    expect(summarizeKey(tiedCatalog, createAnswers()).suggestedTrait.code).toBe('color');
  });
});
