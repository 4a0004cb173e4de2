import { getFirstIndexesByInitial, sortByName } from './sortByName';

const sortNames = (names) => sortByName(names, (name) => name);

it('sorts Ä as A', () => {
  expect(sortNames(['Zaun-Wicke', 'Ährige Teufelskralle', 'Aronstab', 'Acker-Winde'])).toEqual([
    'Acker-Winde',
    'Ährige Teufelskralle',
    'Aronstab',
    'Zaun-Wicke',
  ]);
});

it('sorts a written-out ae as two letters', () => {
  expect(sortNames(['Agrostis', 'Aethusa', 'Adonis'])).toEqual(['Adonis', 'Aethusa', 'Agrostis']);
});

it('sorts word by word', () => {
  expect(sortNames(['Waldmeister', 'Wald-Segge'])).toEqual(['Wald-Segge', 'Waldmeister']);
});

it('files an umlaut under its base letter in the alphabet index', () => {
  expect([...getFirstIndexesByInitial(['Ährige', 'Aronstab', 'Efeu'])]).toEqual([
    ['A', 0],
    ['E', 2],
  ]);
});
