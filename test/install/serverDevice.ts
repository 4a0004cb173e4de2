import { screen } from '@testing-library/react-native';

import { getMemberFileName } from '~/services/content/packLayout';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { createFakeContentServer } from '../fakes/fakeContentServer';
import { openTab, press } from '../launchApp';

/** Returns a device with the real content installed, and a server that offers the same pack. */
export async function createDeviceWithServer(options = {}) {
  const device = await createFakeDevice(options);
  const server = createFakeContentServer(device.contentPack, 16 * 1024);
  device.fetch = server.fetch;
  return { device, server, files: device.packStorage.files };
}

export function getFileNames(pack): string[] {
  return pack.index.files.map(getMemberFileName);
}

export async function openStorageScreen() {
  await openTab('More');
  await press(/Content and storage/);
  await screen.findByText('Storage used');
}
