import type {FilePath} from '../device/fileServices';

// Every file of an account is under one of these directories, which sign-out deletes.

export function getDocumentsDirectory(ownerId: string): FilePath {
  return `documents/accounts/${ownerId}`;
}

export function getCacheDirectory(ownerId: string): FilePath {
  return `cache/accounts/${ownerId}`;
}
