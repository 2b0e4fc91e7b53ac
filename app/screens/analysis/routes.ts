import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {AddNotesScreen} from './AddNotesScreen';
import {VocabularyScreen} from './VocabularyScreen';

export type AnalysisParamList = {
  Vocabulary: undefined;
  AddNotes: {contactIds?: string[]; eventId?: string} | undefined;
};

export const analysisScreens: ScreenDefinitions<AnalysisParamList> = {
  Vocabulary: {component: VocabularyScreen, linkPath: 'vocabulary'},
  AddNotes: {component: AddNotesScreen, isModal: true},
};
