import {createStore, del, get, keys, set} from 'idb-keyval';
import type {ExternalFile, FileServices} from '../../../app/device/fileServices';
import {FakeFileSystem} from '../../device/fakeFileSystem';

const store = createStore('afterword-files', 'files');

export const browserFiles = new FakeFileSystem({
  get: path => get(path, store),
  set: (path, file) => set(path, file, store),
  delete: path => del(path, store),
  listPaths: () => keys<string>(store),
  async getFreeByteCount() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },
});

/** Opens the browser's file dialog. Resolves to null when it is cancelled. */
export function chooseBrowserFile(accept: string = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function convertToExternalFile(file: File): ExternalFile {
  return {
    name: file.name,
    mimeType: file.type,
    byteCount: file.size,
    copyTo: path => browserFiles.appendContent(path, file),
  };
}

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

/** Sharing downloads the content. */
export const fileServices: FileServices = {
  files: browserFiles,
  async pickFile() {
    const file = await chooseBrowserFile();
    return file && convertToExternalFile(file);
  },
  shareText: async text => downloadBlob(new Blob([text], {type: 'text/plain'}), 'shared.txt'),
  shareFile: async (path, type) =>
    downloadBlob(
      new Blob([await browserFiles.readFile(path)], {type}),
      path.slice(path.lastIndexOf('/') + 1),
    ),
};
