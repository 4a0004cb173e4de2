import { createSeededRandom } from '~/domain/random';
import { openInstalledPack } from '~/services/content/installedPack';
import { createContentStore } from '~/stores/contentStore';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { changePack, getInstalledFiles, hashFiles } from '../packs';
import { createInstallSetup, createMemberBytes, createSmallPack, getFileName } from './smallPacks';
import { readUserRecords, seedUserRecords } from './userRecords';

jest.mock('~/db/content/readCatalog', () => ({ readCatalog: async () => ({}) }));

const INTERRUPTION_COUNT = 200;
const BUSY_PHASES = ['opening', 'connecting', 'downloading', 'verifying'];

const pack = createSmallPack();
const update = changePack(pack, {
  'content.db': createMemberBytes('new database'),
  'images/3.webp': createMemberBytes('replaced image'),
  'images/5.webp': null,
  'images/11.webp': createMemberBytes('new image'),
});

const SCENARIOS = {
  install: () => createInstallSetup(pack),
  update: () => createInstallSetup(update, pack),
  repair: () => {
    const setup = createInstallSetup(pack, pack);
    setup.files.delete(getFileName(pack, 'images/3.webp'));
    setup.files.set(getFileName(pack, 'images/8.webp'), createMemberBytes('altered'));
    setup.files.set(getFileName(pack, 'content.db'), createMemberBytes('altered database'));
    return setup;
  },
};

/**
 * Returns adapters for a process that is killed at step `killStep`: from then on, every chunk and
 * every change to the storage fails. A write has the three steps of the phone's.
 */
function createKillableProcess({ server, adapters, files }, device, killStep: number) {
  const appProcess = { stepCount: 0 };
  function takeStep() {
    if (appProcess.stepCount++ >= killStep) throw new Error('The process was killed');
  }
  server.beforeChunk = takeStep;
  const packStorage = {
    ...adapters.packStorage,
    async writeFile(fileName, bytes) {
      takeStep();
      files.set(`${fileName}.tmp`, bytes.slice(0, 5));
      takeStep();
      files.delete(fileName);
      takeStep();
      files.delete(`${fileName}.tmp`);
      files.set(fileName, bytes.slice());
    },
    async deleteFile(fileName) {
      takeStep();
      files.delete(fileName);
    },
  };
  return Object.assign(appProcess, { adapters: { ...device, ...adapters, packStorage } });
}

/** Launches, checks the content and accepts whatever is offered, as a user would. */
async function runInstaller(adapters) {
  const store = createContentStore(adapters, () => {});
  async function perform(action) {
    action();
    do await new Promise(setImmediate);
    while (BUSY_PHASES.includes(store.getState().phase));
  }
  await perform(store.open);
  if (store.getState().pack) await perform(store.checkContent);
  if (store.getState().phase === 'offered') await perform(store.download);
  if (store.getState().phase === 'staged') await perform(store.applyUpdate);
}

it('ends with an intact pack and unchanged user records after each of 200 interruptions', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const random = createSeededRandom(813);
  const device = await createFakeDevice();
  await seedUserRecords(device, [1, 2, 3]);
  const userRecords = await readUserRecords(device);

  for (let index = 0; index < INTERRUPTION_COUNT; index++) {
    const [name, createSetup] = Object.entries(SCENARIOS)[index % 3];
    const completeRun = createKillableProcess(createSetup(), device, Infinity);
    await runInstaller(completeRun.adapters);
    const killStep = Math.floor(random() * completeRun.stepCount);
    const setup = createSetup();

    await runInstaller(createKillableProcess(setup, device, killStep).adapters);
    const packAfterKill = await openInstalledPack(setup.adapters);
    await runInstaller(createKillableProcess(setup, device, Infinity).adapters);

    expect({
      name,
      killStep,
      isUsableOffline: name === 'install' || packAfterKill !== null,
      files: hashFiles(setup.files),
      userRecords: await readUserRecords(device),
    }).toEqual({
      name,
      killStep,
      isUsableOffline: true,
      files: hashFiles(getInstalledFiles(setup.server.pack)),
      userRecords,
    });
  }
});
