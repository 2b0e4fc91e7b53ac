import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {ExternalFile, FilePath, FileServices} from '../fileServices';
import {fileSystem, moveFromUri, resolvePath} from './fileSystem';

// Both systems classify some Ogg, Opus and WebM audio as something other than audio.
const AUDIO_TYPES = Platform.select({
  ios: [types.audio, 'public.data'],
  default: [types.audio, 'application/ogg', 'application/octet-stream', 'video/webm'],
});

async function copyPickedFile(uri: string, path: FilePath): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  await moveFromUri(copy.localUri, path);
}

async function pickFile(type: 'audio' | 'any'): Promise<ExternalFile | null> {
  try {
    const [file] = await pick({type: type === 'audio' ? AUDIO_TYPES : types.allFiles});
    return {
      name: file.name ?? '',
      mimeType: file.type,
      byteCount: file.size,
      copyTo: path => copyPickedFile(file.uri, path),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const fileServices: FileServices = {
  files: fileSystem,
  pickFile,
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile(path, type) {
    await Share.open({url: `file://${encodeURI(resolvePath(path))}`, type, failOnCancel: false});
  },
};
