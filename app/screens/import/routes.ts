import type {FilePath} from '../../device/fileServices';
import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import type {ImportRequest} from '../../redux/thunks/importPreviewThunks';
import {ImportDetailScreen} from './ImportDetailScreen';
import {ImportScreen} from './ImportScreen';
import {ImportReviewScreen} from './review/ImportReviewScreen';

export type ImportParamList = {
  /** With `sharedFile`, it opens that file's preview, and deletes the file when it closes. */
  Import: {sharedFile?: {path: FilePath; name: string}} | undefined;
  ImportReview: ImportRequest;
  ImportDetail: {importId: string};
};

export const importScreens: ScreenDefinitions<ImportParamList> = {
  Import: {component: ImportScreen},
  ImportReview: {component: ImportReviewScreen},
  ImportDetail: {component: ImportDetailScreen, linkPath: 'imports/:importId'},
};
