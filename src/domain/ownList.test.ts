import { createListNameSchema } from './ownList';

const schema = createListNameSchema([{ name: 'Süßgräser' }]);

it.each([
  ['required', '   '],
  ['tooLong', 'x'.repeat(41)],
  ['taken', ' süßgräser '],
  ['taken', 'SÜSSGRÄSER'],
  ['taken', 'Süßgräser'.normalize('NFD')],
])('reports %s for "%s"', (expectedCode, name) => {
  expect(() => schema.validateSync({ name })).toThrow(expectedCode);
});

it('trims the name and counts an emoji as one character', () => {
  const name = '🌼'.repeat(40);
  expect(schema.validateSync({ name: ` ${name} ` })).toEqual({ name });
});
