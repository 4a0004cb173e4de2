import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../fileExchange';

export const fileExchange: FileExchange = {
  pickFile: async () => {
    const result = await getDocumentAsync();
    if (result.canceled) return null;
    const [asset] = result.assets;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      readText: () => file.text(),
    };
  },
  shareFile: async ({ name, mimeType, text }) => {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
