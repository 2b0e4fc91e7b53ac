import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {fromByteArray, toByteArray} from 'base64-js';
import type {DirectoryEntry, FilePath, FileSystem} from '../../app/device/fileServices';

/** Where the fake keeps its files: IndexedDB in the preview and memory in tests. */
export interface BlobStore {
  get(path: string): Promise<File | undefined>;
  set(path: string, file: File): Promise<void>;
  delete(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  getFreeByteCount(): Promise<number>;
}

export class FakeFileSystem implements FileSystem {
  constructor(private readonly store: BlobStore) {}

  async readFile(path: string): Promise<File> {
    const file = await this.store.get(path);
    if (!file) {
      throw new Error(`No file exists at ${path}.`);
    }
    return file;
  }

  async appendContent(path: FilePath, content: Blob | Uint8Array | string): Promise<void> {
    const parts = [(await this.store.get(path)) ?? '', content] as BlobPart[];
    await this.store.set(path, new File(parts, path));
  }

  async exists(path: FilePath): Promise<boolean> {
    return (await this.store.get(path)) !== undefined;
  }

  async listFiles(directory: FilePath): Promise<DirectoryEntry[]> {
    const names = (await this.listTree(directory)).map(path => path.slice(directory.length + 1));
    return Promise.all(
      names
        .filter(name => !name.includes('/'))
        .map(async name => {
          const file = await this.readFile(`${directory}/${name}`);
          return {name, byteCount: file.size, modifiedAt: file.lastModified};
        }),
    );
  }

  async getByteCount(path: FilePath): Promise<number> {
    return (await this.readFile(path)).size;
  }

  getFreeByteCount(): Promise<number> {
    return this.store.getFreeByteCount();
  }

  async computeSha256(path: FilePath): Promise<string> {
    const file = await this.readFile(path);
    return bytesToHex(sha256(new Uint8Array(await file.arrayBuffer())));
  }

  async readBase64(path: FilePath, offset: number, byteCount: number): Promise<string> {
    const chunk = (await this.readFile(path)).slice(offset, offset + byteCount);
    return fromByteArray(new Uint8Array(await chunk.arrayBuffer()));
  }

  appendBase64(path: FilePath, base64: string): Promise<void> {
    return this.appendContent(path, toByteArray(base64));
  }

  appendText(path: FilePath, text: string): Promise<void> {
    return this.appendContent(path, text);
  }

  async moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void> {
    await this.store.set(targetPath, await this.readFile(sourcePath));
    await this.store.delete(sourcePath);
  }

  async deletePath(rootPath: FilePath): Promise<void> {
    await Promise.all((await this.listTree(rootPath)).map(path => this.store.delete(path)));
  }

  private async listTree(rootPath: string): Promise<string[]> {
    return (await this.store.listPaths()).filter(
      path => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }
}
