import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange } from '../fileExchange';

export const fileExchange: FileExchange = {
  pickFile: async () => {
    // Android would copy a file of any size on the UI thread, and `File` reads its content URI in
    // place. No type filter: document providers label CSV files inconsistently.
    const result = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' });
    if (result.canceled) return null;
    const [asset] = result.assets;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: asset.size ?? file.size,
      readBytes: () => file.bytes(),
      readText: () => file.text(),
    };
  },
  shareFile: async ({ name, mimeType, text }) => {
    const file = new File(Paths.cache, name);
    // Replaces an earlier export of the same name.
    file.write(text);
    // iOS takes the type from the extension and ignores both `mimeType` and `UTI`.
    await shareAsync(file.uri, { mimeType });
  },
};
