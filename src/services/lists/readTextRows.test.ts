import { completeSteps } from '~/domain/steps';

import { CHUNK_LENGTH, readTextRows } from './readTextRows';

it.each([
  ['quoted cells', '"Daisy" ;"a;\r\n""b"" c"\r\n', ['Daisy', 'a;\n"b" c']],
  ['an unbalanced quote', '"Daisy;a\r\n', ['"Daisy', 'a']],
])('reads a row with %s wherever a chunk ends in it', (_form, line, expectedCells) => {
  for (let offset = 0; offset <= line.length; offset++) {
    const emptyRow = `${';'.padEnd(CHUNK_LENGTH - offset - 1)}\n`;

    const rows = completeSteps(readTextRows(`${emptyRow}${line}Ramsons`));

    expect(rows).toMatchObject([
      { rowNumber: 2, cells: expectedCells },
      { rowNumber: 3, cells: ['Ramsons'] },
    ]);
  }
});
