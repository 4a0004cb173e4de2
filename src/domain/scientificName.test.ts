import { splitScientificName } from './scientificName';

it('sets rank markers upright and the other words italic', () => {
  expect(splitScientificName('Pinus mugo subsp. uncinata')).toEqual([
    { text: 'Pinus mugo', isItalic: true },
    { text: ' subsp.', isItalic: false },
    { text: ' uncinata', isItalic: true },
  ]);
});
