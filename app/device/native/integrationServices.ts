import {
  errorCodes,
  isErrorWithCode,
  pickDirectory,
  releaseLongTermAccess,
} from '@react-native-documents/picker';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import RNFS from 'react-native-fs';
import type {
  CallRecordings,
  ExternalDirectory,
  IntegrationDeviceServices,
} from '../integrationServices';
import {preparePath} from './fileSystem';
import DocumentTree, {type Spec} from './specs/NativeDocumentTreeAndroid';

async function pickPersistentDirectory(): Promise<ExternalDirectory | null> {
  try {
    const directory = await pickDirectory({requestLongTermAccess: true});
    if (directory.bookmarkStatus === 'error') {
      throw new Error(`pickDirectory got no long-term access: ${directory.bookmarkError}`);
    }
    // A tree URI ends in an encoded `{volume}:{path}`.
    return {uri: directory.uri, name: decodeURIComponent(directory.uri).replace(/^.*:/, '')};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

function createCallRecordings(documentTree: Spec): CallRecordings {
  return {
    pickDirectory: pickPersistentDirectory,
    async releaseDirectory(uri) {
      await releaseLongTermAccess([uri]);
    },
    async listFiles(directoryUri) {
      const documents = await documentTree.listDocuments(directoryUri);
      return documents.map(({uri, ...file}) => ({
        ...file,
        copyTo: async path => RNFS.copyFile(uri, await preparePath(path)),
      }));
    },
  };
}

export function createIntegrationServices(): IntegrationDeviceServices {
  return {
    subscribeToSharedFiles(listener) {
      const subscription =
        Platform.OS === 'ios'
          ? Linking.addEventListener('url', ({url}) => url.startsWith('file:') && listener())
          : DeviceEventEmitter.addListener('sharedFileReceived', listener);
      return () => subscription.remove();
    },
    callRecordings: DocumentTree ? createCallRecordings(DocumentTree) : null,
  };
}
