import {type TurboModule, TurboModuleRegistry} from 'react-native';

export type TreeDocument = {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
  modifiedAt: number;
};

export interface Spec extends TurboModule {
  /** Lists a directory that the owner picked through the Storage Access Framework. */
  listDocuments(treeUri: string): Promise<TreeDocument[]>;
}

// Codegen skips iOS for a name that ends in `Android`, so the module is null there.
export default TurboModuleRegistry.get<Spec>('DocumentTreeAndroid');
