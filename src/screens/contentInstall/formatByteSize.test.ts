import { formatByteSize } from './formatByteSize';

it.each([
  [0, 'en', '0 MB'],
  [900, 'en', '0.1 MB'],
  [55_274_492, 'en', '55 MB'],
  [999_600_000, 'en', '1.0 GB'],
  [1.6e9, 'de', '1,6 GB'],
])('formats %d bytes in %s as %s', (byteCount, language, expected) => {
  expect(formatByteSize(byteCount, language)).toBe(expected.replace(' ', '\u00A0'));
});
