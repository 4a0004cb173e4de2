import { fireEvent, screen } from '@testing-library/react-native';

import { press } from '../launchApp';
import { createWorkbook } from './createWorkbook';
import { openOwnLists, readLists, submitListName } from './listActions';

const PASTED_TEXT = 'Bellis perennis\nGänseblümchen\nPrimula\nAlium ursinum\nFoo bar';

async function previewText(text = PASTED_TEXT) {
  const device = await openOwnLists();
  await press(/Import a list/);
  fireEvent.changeText(await screen.findByLabelText('Or paste names'), text);
  await press('Check names');
  return device;
}

async function chooseFile(file) {
  const device = await openOwnLists();
  device.fileExchange.pickFile.mockResolvedValue(file);
  await press(/Import a list/);
  await press(/Choose a file/);
  return device;
}

it('previews matched, ambiguous and unmatched rows without saving', async () => {
  const device = await previewText();
  expect(await screen.findByText('Did you mean Allium ursinum?')).toBeOnTheScreen();
  await press('Not found 1', 'radio');
  expect(screen.getByText('Foo bar')).toBeOnTheScreen();
  await press('Matched 2', 'radio');
  expect(screen.getByText('Row 2: Gänseblümchen')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 species' })).toBeEnabled();
  expect(await readLists(device)).toEqual([]);
});

it('saves the matched species with the picked and the accepted ones', async () => {
  await previewText();
  await press(/^Primula/);
  await press(/Primula veris/, 'checkbox');
  await press('Done');
  await press('Accept 1 suggestion');
  await press('Import 3 species');
  await submitListName('Course');
  await screen.findByRole('heading', { name: 'Course' });
  for (const name of ['Allium ursinum', 'Bellis perennis', 'Primula veris']) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
});

it('goes back from the preview to the pasted text', async () => {
  await previewText();
  await screen.findByText('Check the import');
  await press('Back');
  expect(await screen.findByLabelText('Or paste names')).toHaveDisplayValue(PASTED_TEXT);
});

it('imports a workbook under the name of its file', async () => {
  const bytes = createWorkbook([{ name: 'Arten', rows: [['Art'], ['Daisy'], ['Ramsons']] }]);
  const file = { name: 'Kurs_2027.xlsx', sizeBytes: bytes.length, readBytes: async () => bytes };
  await chooseFile(file);
  await press('Import 2 species');
  await press('Create list');
  expect(await screen.findByRole('heading', { name: 'Kurs 2027' })).toBeOnTheScreen();
});

it('refuses a file over 2 MB without reading it', async () => {
  const readBytes = jest.fn();
  await chooseFile({ name: 'video.mov', sizeBytes: 3e9, readBytes });
  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('states the row limit', async () => {
  await previewText('Daisy\n'.repeat(10_001));
  expect(await screen.findByText(/more than 10,000 rows/)).toBeOnTheScreen();
});

it('reports a file that cannot be read', async () => {
  const readBytes = () => Promise.reject(new Error('EACCES'));
  await chooseFile({ name: 'list.csv', sizeBytes: 10, readBytes });
  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});
