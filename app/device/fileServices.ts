/**
 * Relative to the app's container, which moves with an iOS update. The system may delete files
 * under `cache/`.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface DirectoryEntry {
  name: string;
  byteCount: number;
  modifiedAt: number;
}

/** Methods that write a file create its parent directories. */
export interface FileSystem {
  exists(path: FilePath): Promise<boolean>;
  /** Lists the files of a directory; a missing directory is empty. */
  listFiles(path: FilePath): Promise<DirectoryEntry[]>;
  getByteCount(path: FilePath): Promise<number>;
  getFreeByteCount(): Promise<number>;
  computeSha256(path: FilePath): Promise<string>;
  readBase64(path: FilePath, offset: number, byteCount: number): Promise<string>;
  appendBase64(path: FilePath, base64: string): Promise<void>;
  appendText(path: FilePath, text: string): Promise<void>;
  /** Replaces any file at `targetPath`. */
  moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: FilePath): Promise<void>;
}

/** A file of another app or of the system, readable only for a short time. */
export interface ExternalFile {
  name: string;
  mimeType: string | null;
  /** Null when the source does not report a size. */
  byteCount: number | null;
  copyTo(path: FilePath): Promise<void>;
}

export interface FileServices {
  files: FileSystem;
  /** Resolves to null when the owner cancels. */
  pickFile(type: 'audio' | 'any'): Promise<ExternalFile | null>;
  shareText(text: string): Promise<void>;
  /** Android can share only files under `cache/`. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}
