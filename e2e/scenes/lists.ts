import type { AppDriver, RecordSeeder } from '../AppDriver';
import { createListSeeder } from '../seeders';
import type { Scenes } from './scene';

const WETLAND_NAMES = [
  'Caltha palustris',
  'Carex elata',
  'Chrysosplenium alternifolium',
  'Filipendula ulmaria',
  'Iris pseudacorus',
  'Lythrum salicaria',
  'Phragmites australis',
];
const COURSE_TEXT = [
  'Nr.;Art;Name',
  '1;Bellis perennis L.;Gänseblümchen',
  '2;;Bärlauch',
  '3;Primula sp.;',
  '4;Calta palustris;',
  '5;Ficaria verna Huds.;',
  '6;Welwitschia mirabilis;Welwitschie',
  '7;C. flacca;',
].join('\n');

const seedLists: RecordSeeder = async (connection, catalog) => {
  await createListSeeder('Feuchtgebiet', WETLAND_NAMES)(connection, catalog);
  await createListSeeder('Frühlingsexkursion im Schaffhauser Jura', ['Primula veris'])(
    connection,
    catalog,
  );
  await createListSeeder('Gräser', [])(connection, catalog);
};

function pressLabel(app: AppDriver, label: string, role?: Parameters<AppDriver['press']>[1]) {
  return app.press(new RegExp(label), role);
}

async function openLists(app: AppDriver, seed?: RecordSeeder) {
  await app.launch({ seed });
  await app.openTab('more');
  await pressLabel(app, app.t('more.ownLists'));
  await app.waitForText(app.t('lists.copyLevel'));
}

async function openList(app: AppDriver, name = 'Feuchtgebiet') {
  await openLists(app, seedLists);
  await pressLabel(app, name);
}

async function selectListSpecies(app: AppDriver) {
  await openList(app);
  await app.press(app.t('lists.select'));
  await pressLabel(app, 'Caltha palustris', 'checkbox');
  await pressLabel(app, 'Carex elata', 'checkbox');
}

async function searchSpeciesToAdd(app: AppDriver, query: string) {
  await openList(app);
  await app.press(app.t('lists.addSpecies'));
  await app.page.getByRole('searchbox').fill(query);
}

async function openImport(app: AppDriver) {
  await openLists(app);
  await pressLabel(app, app.t('lists.importList'));
}

async function chooseFile(app: AppDriver, name: string, buffer: Buffer) {
  await openImport(app);
  const fileChooser = app.page.waitForEvent('filechooser');
  await pressLabel(app, app.t('lists.import.chooseFile'));
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function previewCourse(app: AppDriver, status: 'matched' | 'ambiguous' | 'unmatched') {
  await chooseFile(app, 'Kurs.csv', Buffer.from(COURSE_TEXT));
  await pressLabel(app, app.t(`lists.import.sections.${status}`), 'radio');
}

export const listsScenes: Scenes = {
  empty: (app) => openLists(app),
  overview: (app) => openLists(app, seedLists),
  'overview-end': async (app) => {
    await openLists(app, seedLists);
    await app.page.getByText(app.t('lists.importListDetail')).scrollIntoViewIfNeeded();
  },
  error: async (app) => {
    await app.launch({ seed: (connection) => connection.execute('DROP TABLE own_list_species') });
    await app.openTab('more');
    await pressLabel(app, app.t('more.ownLists'));
    await app.waitForText(app.t('common.loadFailedTitle'));
  },
  'name-error': async (app) => {
    await openLists(app, seedLists);
    await app.press(app.t('lists.newList'));
    await app.page.getByLabel(app.t('lists.name')).fill('feuchtgebiet');
    await app.press(app.t('lists.create'));
    await app.waitForText(app.t('lists.nameErrors.taken'));
  },
  'copy-level': async (app) => {
    await openLists(app);
    await pressLabel(app, app.t('lists.copyLevel'));
  },
  list: (app) => openList(app),
  'list-empty': (app) => openList(app, 'Gräser'),
  'list-selection': selectListSpecies,
  'list-undo': async (app) => {
    await selectListSpecies(app);
    await pressLabel(app, `(${app.t('lists.removeShort')}|${app.t('lists.remove', { count: 2 })})`);
    await app.waitForText(app.t('common.undo'));
  },
  'list-options': async (app) => {
    await openList(app, 'Frühlingsexkursion');
    await app.press(app.t('lists.options'));
  },
  'list-delete': async (app) => {
    await openList(app);
    await app.press(app.t('lists.options'));
    await pressLabel(app, app.t('lists.delete'));
    await app.waitForText(app.t('lists.deleteMessage'));
  },
  'add-species': async (app) => {
    await searchSpeciesToAdd(app, 'carex e');
    await pressLabel(app, 'Carex echinata', 'checkbox');
  },
  'add-species-no-match': (app) => searchSpeciesToAdd(app, 'xyzzy'),
  'add-to-list': async (app) => {
    await openList(app);
    await pressLabel(app, 'Caltha palustris');
    await app.press(app.t('species.addToList'));
  },
  import: openImport,
  'import-text': async (app) => {
    await openImport(app);
    await app.page
      .getByLabel(app.t('lists.import.text'))
      .fill(WETLAND_NAMES.slice(0, 2).join('\n'));
  },
  'import-refused': async (app) => {
    await chooseFile(app, 'Kurs.xls', Buffer.from([0xd0, 0xcf, 0x11, 0xe0]));
    await app.waitForText(app.t('lists.import.errors.oldWorkbook'));
  },
  'import-checking': async (app) => {
    await app.page.addInitScript(() => {
      File.prototype.arrayBuffer = () => new Promise(() => undefined);
    });
    await chooseFile(app, 'Kurs.csv', Buffer.from(COURSE_TEXT));
    await app.waitForText(app.t('lists.import.checking'));
  },
  'import-matched': (app) => previewCourse(app, 'matched'),
  'import-ambiguous': (app) => previewCourse(app, 'ambiguous'),
  'import-unmatched': (app) => previewCourse(app, 'unmatched'),
  'import-candidates': async (app) => {
    await previewCourse(app, 'ambiguous');
    await pressLabel(app, 'Primula sp');
    await pressLabel(app, 'Primula elatior', 'checkbox');
  },
};
