import type { FileExchange } from '~/platform/fileExchange';

/** Picks with a file input and shares by downloading. */
export const browserFileExchange: FileExchange = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0];
        const readBytes = async () => new Uint8Array(await file.arrayBuffer());
        resolve({ name: file.name, sizeBytes: file.size, readBytes, readText: () => file.text() });
      };
      input.click();
    }),
  shareFile: async ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
