import RNFS from 'react-native-fs';
import type {FilePath, FileSystem} from '../fileServices';
import FileInspector from './specs/NativeFileInspector';

export function resolvePath(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return [
    root === 'cache' ? RNFS.CachesDirectoryPath : RNFS.DocumentDirectoryPath,
    ...segments,
  ].join('/');
}

/** Creates the parent directories of `path` and returns its absolute path. */
export async function preparePath(path: FilePath): Promise<string> {
  const absolutePath = resolvePath(path);
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

/** Moves a `file://` copy that a picker or the share sheet has made for the app to `path`. */
export async function moveFromUri(fileUri: string, path: FilePath): Promise<void> {
  await RNFS.moveFile(decodeURIComponent(fileUri), await preparePath(path));
}

async function deletePath(path: FilePath): Promise<void> {
  if (await RNFS.exists(resolvePath(path))) {
    await RNFS.unlink(resolvePath(path));
  }
}

export const fileSystem: FileSystem = {
  deletePath,
  exists: path => RNFS.exists(resolvePath(path)),
  async listFiles(path) {
    const entries = (await RNFS.exists(resolvePath(path)))
      ? await RNFS.readDir(resolvePath(path))
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({name, size, mtime}) => ({name, byteCount: size, modifiedAt: mtime?.getTime() ?? 0}));
  },
  getByteCount: async path => (await RNFS.stat(resolvePath(path))).size,
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
  // On iOS, `RNFS.read` throws under the New Architecture and `RNFS.hash` loads the whole file.
  readBase64: (path, offset, byteCount) =>
    FileInspector.readBase64(resolvePath(path), offset, byteCount),
  computeSha256: path => FileInspector.computeSha256(resolvePath(path)),
  appendBase64: async (path, base64) => RNFS.appendFile(await preparePath(path), base64, 'base64'),
  appendText: async (path, text) => RNFS.appendFile(await preparePath(path), text, 'utf8'),
  async moveFile(sourcePath, targetPath) {
    // iOS refuses to move onto an existing file.
    await deletePath(targetPath);
    await RNFS.moveFile(resolvePath(sourcePath), await preparePath(targetPath));
  },
};
