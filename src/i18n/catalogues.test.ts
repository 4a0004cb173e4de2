import { de } from './de';
import { en } from './en';

function getPlaceholdersByKey(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key}: ${[...new Set(value.match(/{{\w+/g))].sort()}`]
      : getPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in German and English', () => {
  expect(getPlaceholdersByKey(de).sort()).toEqual(getPlaceholdersByKey(en).sort());
});
